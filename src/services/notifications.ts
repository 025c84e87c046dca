import type {Unsubscribe} from '@/utils/Emitter';

/** In descending order of urgency. `alarms` sounds in silent mode where the platform allows it. */
export type NotificationChannel =
  'alarms' | 'emergency' | 'warnings' | 'messages' | 'updates';

/** iOS registers actions before use, so the set is fixed. */
export const NOTIFICATION_ACTION_TITLES = {
  confirmCheckIn: "I'm OK",
  acknowledgeSos: "I'm responding",
};

export type NotificationAction = keyof typeof NOTIFICATION_ACTION_TITLES;

export interface LocalNotification {
  /** Displaying an ID again replaces that notification. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** `url` is the deep link that a tap opens. */
  data: Record<string, string>;
  action?: NotificationAction;
  /** Opens the app over the lock screen where the platform allows it. */
  isFullScreen?: boolean;
}

export interface NotificationPress {
  /** Null for a tap on the notification itself. */
  action: NotificationAction | null;
  data: Record<string, string>;
}

export interface NotificationService {
  display(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Also delivers presses from before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (press: NotificationPress) => void): Unsubscribe;
  /** Resolves null if the phone has no push provider. */
  getPushToken(): Promise<string | null>;
}
