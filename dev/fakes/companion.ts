import {v4 as createUuid} from 'uuid';

import type {
  CompanionService,
  CompanionSnapshot,
  WatchCommand,
} from '@/services/companion';
import {BufferedEmitter} from '@/utils/BufferedEmitter';
import {Emitter} from '@/utils/Emitter';

/** A widget and a watch. */
export class FakeCompanion implements CompanionService {
  snapshot: CompanionSnapshot | null = null;
  widgetReloadCount = 0;
  readonly changes = new Emitter();
  readonly commands = new BufferedEmitter<WatchCommand>();

  subscribeToCommands = this.commands.subscribe;

  publishSnapshot(snapshot: CompanionSnapshot, hasNewStatus: boolean) {
    this.snapshot = snapshot;
    this.widgetReloadCount += Number(hasNewStatus);
    this.changes.emit();
  }

  sendSos() {
    this.commands.emit({...this.createHeader(), type: 'sendSos'});
  }

  confirmCheckIn(checkInId: string) {
    this.commands.emit({
      ...this.createHeader(),
      type: 'confirmCheckIn',
      checkInId,
    });
  }

  private createHeader() {
    const userId = this.snapshot?.userId ?? '';
    return {id: createUuid(), userId, createdAtMs: Date.now()};
  }
}
