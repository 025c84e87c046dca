import type {BackgroundModule} from '@/runtime/Session';

export const locationModule: BackgroundModule = {};
