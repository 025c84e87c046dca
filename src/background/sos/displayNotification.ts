import type {Session} from '@/runtime/Session';
import type {LocalNotification} from '@/services/notifications';

/** Returns a function that removes the notification. */
export function displayNotification(
  {services: {notifications}}: Session,
  notification: LocalNotification,
): () => void {
  notifications.display(notification).catch(console.warn);
  return () => void notifications.cancel(notification.id).catch(console.warn);
}
