import BlobUtil from 'react-native-blob-util';

import {combineSubscriptions} from '@/utils/Emitter';

import NativePorchlight from '../../../specs/NativePorchlight';
import {appState} from '../device';
import {Inbox} from './Inbox';

export const INBOX_DIRECTORY = NativePorchlight.openInbox();

export const inbox = new Inbox({
  listNames: () => BlobUtil.fs.ls(INBOX_DIRECTORY),
  readFile: name => BlobUtil.fs.readFile(`${INBOX_DIRECTORY}/${name}`, 'utf8'),
  removeFile: name => BlobUtil.fs.unlink(`${INBOX_DIRECTORY}/${name}`),

  subscribeToChanges(listener) {
    const subscription = NativePorchlight.onInboxChange(listener);
    // The iOS share extension is another process, so its entries raise no event.
    return combineSubscriptions(appState.subscribe(listener), () =>
      subscription.remove(),
    );
  },
});
