import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import {formatAge} from '@/domain/formatTime';
import {formatDistance, formatSpeed} from '@/domain/formatUnits';
import type {LocatedMember} from '@/domain/memberStatus';
import {useNow} from '@/hooks/useNow';

// Beyond this radius the address may be of another block.
const MAX_PRECISE_ACCURACY_M = 100;

export default function MemberFacts({location}: {location: LocatedMember}) {
  const {address, accuracyM = 0, at, speedMps, battery} = location;
  const nowMs = useNow();
  const placeText = [
    address,
    accuracyM > MAX_PRECISE_ACCURACY_M &&
      `Accurate to ${formatDistance(accuracyM)}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const facts = {
    Updated: formatAge(at, nowMs),
    Speed: speedMps === undefined ? 'Unknown' : formatSpeed(speedMps),
    Battery: battery === undefined ? 'Unknown' : `${battery}%`,
  };

  return (
    <>
      {placeText ? (
        <View className="flex-row items-center gap-2">
          <Icon icon={MapPinIcon} color="muted" size={18} />
          <Text className="flex-1">{placeText}</Text>
        </View>
      ) : null}
      <View className="flex-row flex-wrap justify-between gap-3 rounded-xl bg-fill px-4 py-2.5">
        {Object.entries(facts).map(([label, value]) => (
          <View key={label} accessible>
            <Text variant="footnote">{label}</Text>
            <Text variant="label">{value}</Text>
          </View>
        ))}
      </View>
    </>
  );
}
