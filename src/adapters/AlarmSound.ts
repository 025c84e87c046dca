import type {LocalNotification} from '@/services/notifications';

export interface AlarmPlayer {
  /** False if the user has hidden or silenced the alarm's notification in the system settings. */
  isAllowed(): Promise<boolean>;
  play(): void;
  stop(): void;
}

/**
 * Plays the sound of the latest alarm on Android. The channel's own sound is not enough: Samsung
 * mutes it in silent mode, whatever its audio usage.
 */
export class AlarmSound {
  private notification: LocalNotification | null = null;

  constructor(private player: AlarmPlayer) {}

  async handleDisplay(notification: LocalNotification): Promise<void> {
    if (notification.channel !== 'alarms') {
      this.handleRemoval(notification.id);
      return;
    }
    this.notification = notification;
    if ((await this.player.isAllowed()) && this.notification === notification) {
      this.player.play();
    }
  }

  handleRemoval(id: string): void {
    if (id === this.notification?.id) {
      this.notification = null;
      this.player.stop();
    }
  }

  /** A full-screen notification opens the app without the user. */
  handleAppOpen(): void {
    if (this.notification && !this.notification.isFullScreen) {
      this.handleRemoval(this.notification.id);
    }
  }
}
