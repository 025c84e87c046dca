import type {BackgroundModule} from '@/runtime/Session';

export const hikesModule: BackgroundModule = {};
