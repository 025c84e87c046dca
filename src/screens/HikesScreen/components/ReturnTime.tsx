import SirenIcon from 'lucide-react-native/icons/siren';
import TimerIcon from 'lucide-react-native/icons/timer';
import {View} from 'react-native';

import {extendCheckIn} from '@/background/sos/checkInActions';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import CheckInDeliveryBanner from '@/components/sos/CheckInDeliveryBanner';
import SosContactsRow from '@/components/sos/SosContactsRow';
import type {PendingCheckIn} from '@/domain/checkIn';
import {formatDay, formatDuration, formatTime} from '@/domain/formatTime';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/runtime/SessionProvider';

const EXTENSION_S = 3600;

export default function ReturnTime({checkIn}: {checkIn: PendingCheckIn}) {
  const session = useSession();
  const now = useNow(10_000);
  const remainingS = (checkIn.deadlineMs - now) / 1000;
  const isOverdue = remainingS <= 0;
  return (
    <View className="gap-1">
      {isOverdue && (
        <Banner
          tone="danger"
          icon={SirenIcon}
          message="Your return time has passed. Your contacts may have been alerted."
        />
      )}
      <CheckInDeliveryBanner checkIn={checkIn} />
      <ListRow
        icon={TimerIcon}
        tone={isOverdue ? 'danger' : 'primary'}
        title={`Back by ${formatTime(checkIn.deadlineMs)}`}
        subtitle={
          isOverdue
            ? `${formatDuration(-remainingS)} late`
            : `${formatDay(checkIn.deadlineMs, now)}, in ${formatDuration(remainingS)}`
        }
        trailing={
          <Button
            label={`Add ${formatDuration(EXTENSION_S)}`}
            variant="tinted"
            isCompact
            onPress={() => extendCheckIn(session, checkIn, EXTENSION_S)}
          />
        }
      />
      <SosContactsRow />
    </View>
  );
}
