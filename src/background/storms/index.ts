import type {BackgroundModule} from '@/runtime/Session';

export const stormsModule: BackgroundModule = {};
