import CarIcon from 'lucide-react-native/icons/car';
import CircleQuestionMarkIcon from 'lucide-react-native/icons/circle-question-mark';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import LockIcon from 'lucide-react-native/icons/lock';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import type {Car} from '@/api/generated';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import ListRow, {type ListRowProps} from '@/components/ListRow';
import Text from '@/components/Text';
import {formatAge} from '@/domain/formatTime';
import {formatDistance} from '@/domain/formatUnits';
import {useNow} from '@/hooks/useNow';

import ParkedLocation from '../components/ParkedLocation';

interface Props {
  car: Car;
  isConnected: boolean;
}

export default function CarDetails({car, isConnected}: Props) {
  const {name, state, isStale} = car;
  const nowMs = useNow();
  const problem = isConnected
    ? "Can't reach your car"
    : 'Cars are not connected';
  if (!state) {
    return (
      <EmptyState
        icon={CloudOffIcon}
        title={problem}
        message={`${name} is linked but hasn't reported yet. Check back in a few minutes.`}
      />
    );
  }
  const age = formatAge(state.reportedAt, nowMs);
  const lockRow = match(state.isLocked)
    .returnType<ListRowProps>()
    .with(true, () => ({
      icon: LockIcon,
      title: isStale ? 'Was locked' : 'Locked',
      tone: isStale ? 'muted' : 'low',
    }))
    .with(false, () => ({
      icon: LockOpenIcon,
      title: 'Unlocked',
      tone: 'elevated',
    }))
    .otherwise(() => ({
      icon: CircleQuestionMarkIcon,
      title: 'Locks unknown',
      tone: 'muted',
    }));
  return (
    <>
      {isStale && (
        <Banner
          tone="moderate"
          icon={CloudOffIcon}
          message={`${problem}. Updated ${age}.`}
        />
      )}
      <View>
        <Text variant="title">{name}</Text>
        {!isStale && <Text variant="caption">Updated {age}</Text>}
      </View>
      <View className="grow">
        {state.parkedPosition ? (
          <ParkedLocation position={state.parkedPosition} />
        ) : (
          <ListRow
            icon={state.isMoving ? CarIcon : MapPinOffIcon}
            tone="muted"
            title={state.isMoving ? 'On the move' : 'Location unknown'}
            subtitle="The map shows once the car reports where it's parked."
          />
        )}
        <ListRow {...lockRow} />
        {state.rangeM === undefined ? (
          <ListRow icon={GaugeIcon} tone="muted" title="Range unknown" />
        ) : (
          <ListRow
            icon={GaugeIcon}
            title={`${formatDistance(state.rangeM)} of range`}
          />
        )}
      </View>
    </>
  );
}
