import type {BackgroundModule} from '@/runtime/Session';

export const sosModule: BackgroundModule = {};
