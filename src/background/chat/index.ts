import type {BackgroundModule} from '@/runtime/Session';

import {receiveShares} from './incomingShares';
import {messageQueue} from './messageQueue';
import {synchronizeThreads} from './threadSynchronization';

export const chatModule: BackgroundModule = {
  queues: [messageQueue],
  tasks: [synchronizeThreads, receiveShares],
};
