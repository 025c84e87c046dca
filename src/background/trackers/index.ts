import type {BackgroundModule} from '@/runtime/Session';

export const trackersModule: BackgroundModule = {};
