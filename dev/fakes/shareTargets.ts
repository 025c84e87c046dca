import {v4 as createUuid} from 'uuid';

import type {
  IncomingShare,
  SharedContent,
  ShareTarget,
  ShareTargetService,
} from '@/services/shareTargets';
import {Emitter} from '@/utils/Emitter';

export class FakeShareTargets implements ShareTargetService {
  targets: ShareTarget[] = [];
  pendingShares: IncomingShare[] = [];
  readonly reportedThreadIds: string[] = [];
  readonly targetChanges = new Emitter();
  private shares = new Emitter<IncomingShare>();

  publishTargets(targets: ShareTarget[]) {
    this.targets = targets;
    this.targetChanges.emit();
  }

  reportMessageSent({threadId}: ShareTarget) {
    this.reportedThreadIds.push(threadId);
  }

  subscribe(listener: (share: IncomingShare) => void) {
    this.pendingShares.forEach(share => listener(share));
    return this.shares.subscribe(listener);
  }

  async removeShare(id: string) {
    this.pendingShares = this.pendingShares.filter(share => share.id !== id);
  }

  async removeAllShares() {
    this.pendingShares = [];
  }

  receiveShare(content: SharedContent, threadId: string | null = null) {
    const share = {id: createUuid(), threadId, content};
    this.pendingShares = [...this.pendingShares, share];
    this.shares.emit(share);
  }
}
