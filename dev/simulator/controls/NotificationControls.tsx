import {NOTIFICATION_ACTION_TITLES} from '@/services/notifications';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {useSimulator} from '../SimulatorProvider';

export function NotificationControls() {
  const {notifications} = useSimulator();
  const {displayed} = notifications;

  return (
    <ControlSection
      title={`Notifications (${displayed.length})`}
      isOpen={displayed.length > 0}>
      {displayed.toReversed().map(notification => (
        <article key={notification.id}>
          <strong>{notification.title}</strong>
          <p>{notification.body}</p>
          <ActionButton
            label="Open"
            onPress={() => notifications.press(notification)}
          />{' '}
          {notification.action && (
            <ActionButton
              label={NOTIFICATION_ACTION_TITLES[notification.action]}
              onPress={() =>
                notifications.press(notification, notification.action)
              }
            />
          )}{' '}
          <ActionButton
            label="Dismiss"
            onPress={() => notifications.cancel(notification.id)}
          />
        </article>
      ))}
    </ControlSection>
  );
}
