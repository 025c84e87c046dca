import type {LinkingService, ShareService, TextFile} from '@/services/linking';
import {Emitter} from '@/utils/Emitter';

export class FakeLinking implements LinkingService {
  readonly openedUrls: string[] = [];
  readonly incomingLinks = new Emitter<string>();

  subscribe = this.incomingLinks.subscribe;

  async openUrl(url: string) {
    this.openedUrls.push(url);
  }
}

export class FakeShare implements ShareService {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: TextFile[] = [];

  async shareText(text: string) {
    this.sharedTexts.push(text);
  }

  async shareFile(file: TextFile) {
    this.sharedFiles.push(file);
  }
}
