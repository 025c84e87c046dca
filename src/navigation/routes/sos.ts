import type {StackRoute} from '../types';

export type SosParams = {
  Sos: undefined;
  SosContacts: undefined;
  SafetyTimer: undefined;
};

export const SOS_ROUTES: StackRoute[] = [];
