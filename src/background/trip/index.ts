import type {BackgroundModule} from '@/runtime/Session';

export const tripModule: BackgroundModule = {};
