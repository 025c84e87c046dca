import {Linking} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {LinkingService, ShareService} from '@/services/linking';

import {toFileUri, toSafeFileName} from './conversions/files';
import {inbox} from './inbox';

export const linking: LinkingService = {
  // Linking misses the link that opens a screen when JavaScript was already running without one.
  subscribe: listener =>
    inbox.subscribe('link', ({name, content}) => {
      listener(content);
      return inbox.removeEntry(name);
    }),

  openUrl: url => Linking.openURL(url),
};

export const share: ShareService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },

  async shareFile({name, mimeType, content}) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${toSafeFileName(name)}`;
    await BlobUtil.fs.writeFile(path, content, 'utf8');
    await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
