import type {StackRoute} from '../types';

export type ProtectionParams = {
  Protection: undefined;
};

export const PROTECTION_ROUTES: StackRoute[] = [];
