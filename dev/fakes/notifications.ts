import type {
  LocalNotification,
  NotificationAction,
  NotificationPress,
  NotificationService,
} from '@/services/notifications';
import {Emitter} from '@/utils/Emitter';

export class FakeNotifications implements NotificationService {
  displayed: LocalNotification[] = [];
  pushToken: string | null = null;
  readonly changes = new Emitter();
  private presses = new Emitter<NotificationPress>();

  subscribeToPresses = this.presses.subscribe;

  async display(notification: LocalNotification) {
    this.displayed = [
      ...this.displayed.filter(other => other.id !== notification.id),
      notification,
    ];
    this.changes.emit();
  }

  async cancel(id: string) {
    this.displayed = this.displayed.filter(other => other.id !== id);
    this.changes.emit();
  }

  async getPushToken() {
    return this.pushToken;
  }

  press(
    {id, data}: LocalNotification,
    action: NotificationAction | null = null,
  ) {
    void this.cancel(id);
    this.presses.emit({action, data});
  }
}
