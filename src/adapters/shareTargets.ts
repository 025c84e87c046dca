import type {ShareTargetService} from '@/services/shareTargets';

import NativeAndroid from '../../specs/NativePorchlightAndroid';
import NativeIOS from '../../specs/NativePorchlightIOS';
import {toIncomingShare} from './conversions/share';
import {inbox, INBOX_DIRECTORY} from './inbox';
import {moveToPhotoDirectory} from './photos';

export const shareTargets: ShareTargetService = {
  publishTargets(targets) {
    NativeAndroid?.replaceShareShortcuts(
      targets.map(({threadId, title}) => ({
        threadId,
        title,
        url: `porchlight://threads/${threadId}`,
      })),
    );
    NativeIOS?.retainMessageIntents(targets.map(({threadId}) => threadId));
  },

  reportMessageSent({threadId, title}) {
    NativeAndroid?.reportShareShortcutUsed(threadId);
    NativeIOS?.donateMessageIntent(threadId, title);
  },

  subscribe: listener =>
    inbox.subscribe('share', async entry =>
      listener(await toIncomingShare(entry, importPhoto)),
    ),

  removeShare: id => inbox.removeEntry(id),

  async removeAllShares() {
    await inbox.removeEntries('share');
    await inbox.removeEntries('jpg');
  },
};

function importPhoto(fileName: string): Promise<string> {
  return moveToPhotoDirectory(`${INBOX_DIRECTORY}/${fileName}`, fileName);
}
