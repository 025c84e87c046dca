import HouseIcon from 'lucide-react-native/icons/house';
import {View} from 'react-native';

import {isOnlineAtom} from '@/atoms/device';
import {confirmCheckIn, extendCheckIn} from '@/background/sos/checkInActions';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import CheckInDeliveryBanner from '@/components/sos/CheckInDeliveryBanner';
import Countdown from '@/components/sos/Countdown';
import SosContactsRow from '@/components/sos/SosContactsRow';
import Text from '@/components/Text';
import type {PendingCheckIn} from '@/domain/checkIn';
import {formatDuration, formatTime} from '@/domain/formatTime';
import {getHome} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {usePermission} from '@/hooks/usePermission';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

const EXTENSION_S = 15 * 60;

export default function RunningTimer({timer}: {timer: PendingCheckIn}) {
  const session = useSession();
  const hasHome = getHome(useCurrentUser()) !== null;
  const locationPermission = usePermission('location');

  function confirmTimer() {
    confirmCheckIn(session, timer.id);
    showToast(
      session.store.get(isOnlineAtom)
        ? 'Checked in. The timer has ended.'
        : `You're offline. Get a connection before ${formatTime(timer.deadlineMs)}, or your contacts may still be alerted.`,
    );
  }

  return (
    <Screen
      title="Safety timer"
      footer={
        <>
          <Button label="I'm OK" onPress={confirmTimer} />
          <Button
            label={`Add ${formatDuration(EXTENSION_S)}`}
            variant="secondary"
            onPress={() => extendCheckIn(session, timer, EXTENSION_S)}
          />
        </>
      }>
      <CheckInDeliveryBanner checkIn={timer} />
      <View className="grow items-center justify-center gap-1">
        <Countdown checkIn={timer} tone="primary" />
        <Text variant="heading" className="mt-3 text-center">
          Check in by {formatTime(timer.deadlineMs)}
        </Text>
        {timer.note ? (
          <Text className="text-center text-muted">{timer.note}</Text>
        ) : null}
      </View>
      <View className="gap-1">
        {hasHome && !locationPermission.isMissing && (
          <ListRow
            icon={HouseIcon}
            title="Ends when you get Home"
            subtitle="Arriving checks you in"
          />
        )}
        <SosContactsRow />
      </View>
    </Screen>
  );
}
