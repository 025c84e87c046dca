import type {BackgroundModule} from '@/runtime/Session';

export const chatModule: BackgroundModule = {};
