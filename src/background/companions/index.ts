import type {BackgroundModule, SessionTask} from '@/runtime/Session';

import {publishSnapshots} from './snapshotPublisher';
import {handleWatchCommands} from './watchCommands';

const clearShareTargetsAtEnd: SessionTask =
  ({services}) =>
  () =>
    services.shareTargets.publishTargets([]);

export const companionsModule: BackgroundModule = {
  tasks: [handleWatchCommands, publishSnapshots, clearShareTargetsAtEnd],
};
