import type {BackgroundModule} from '@/runtime/Session';

export const accountModule: BackgroundModule = {};
