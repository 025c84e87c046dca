import PlaneIcon from 'lucide-react-native/icons/plane';
import {View} from 'react-native';

import type {Flight} from '@/api/generated';
import Badge from '@/components/Badge';
import FontScaleLimit from '@/components/FontScaleLimit';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {formatDay, formatTime} from '@/domain/formatTime';
import {mergeClasses} from '@/utils/mergeClasses';

import {hasPickup} from '../describeFlight';

export default function FlightTimes({flight}: {flight: Flight}) {
  const {origin, destination, terminal, baggageClaim} = flight;
  return (
    <View>
      <View className="flex-row items-center gap-3">
        <FontScaleLimit>
          <Text className="font-bold text-2xl">{origin.code}</Text>
          <View className="h-px flex-1 bg-border" />
          <Icon icon={PlaneIcon} color="primary" />
          <View className="h-px flex-1 bg-border" />
          <Text className="font-bold text-2xl">{destination.code}</Text>
        </FontScaleLimit>
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Text className="font-semibold text-sm">
            {formatTimeAboveDay(flight.departureAt)}
          </Text>
          <Text variant="caption">{origin.name}</Text>
        </View>
        <View className="flex-1">
          <Text
            className={mergeClasses(
              'text-right font-semibold text-sm',
              hasPickup(flight) ? 'no-underline' : 'line-through',
            )}>
            {formatTimeAboveDay(flight.arrivalAt)}
          </Text>
          <Text variant="caption" className="text-right">
            {destination.name}
          </Text>
          {flight.isDelayed && (
            <Text variant="caption" className="text-right">
              Was due {formatTime(flight.scheduledArrivalAt)}
            </Text>
          )}
        </View>
      </View>
      {hasPickup(flight) && Boolean(terminal ?? baggageClaim) && (
        <View className="mt-3 flex-row flex-wrap gap-2">
          {terminal ? (
            <Badge tone="muted" label={`Arrivals: Terminal ${terminal}`} />
          ) : null}
          {baggageClaim ? (
            <Badge tone="muted" label={`Baggage ${baggageClaim}`} />
          ) : null}
        </View>
      )}
    </View>
  );
}

function formatTimeAboveDay(instant: string): string {
  return `${formatTime(instant)}\n${formatDay(instant)}`;
}
