import type {CompanionService} from '@/services/companion';

import NativePorchlight from '../../specs/NativePorchlight';
import {parseWatchCommand} from './conversions/watchCommand';
import {inbox} from './inbox';

export const companion: CompanionService = {
  publishSnapshot: (snapshot, hasNewStatus) =>
    NativePorchlight.publishSnapshot(JSON.stringify(snapshot), hasNewStatus),

  subscribeToCommands: listener =>
    inbox.subscribe('command', ({name, content}) => {
      const command = parseWatchCommand(content);
      if (command) {
        listener(command);
      }
      return inbox.removeEntry(name);
    }),
};
