import type {BackgroundModule} from '@/runtime/Session';

export const companionsModule: BackgroundModule = {};
