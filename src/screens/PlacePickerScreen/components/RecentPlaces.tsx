import ClockIcon from 'lucide-react-native/icons/clock';
import {View} from 'react-native';

import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import type {NamedPlace} from '@/domain/geo';
import {useConfirm} from '@/modals/ConfirmProvider';

import {useRecentPlaces} from '../hooks/useRecentPlaces';

interface Props {
  onSelect(place: NamedPlace): void;
}

export default function RecentPlaces({onSelect}: Props) {
  const {places, clearPlaces} = useRecentPlaces();
  const confirm = useConfirm();

  async function confirmClear() {
    const isConfirmed = await confirm({
      title: 'Clear your recent places?',
      confirmLabel: 'Clear all',
      isDestructive: true,
    });
    if (isConfirmed) {
      clearPlaces();
    }
  }

  if (places.length === 0) {
    return null;
  }
  return (
    <View>
      <View className="-mr-4 flex-row items-center justify-between">
        <Text variant="heading">Recent</Text>
        <Button
          isCompact
          variant="plain"
          label="Clear"
          accessibilityLabel="Clear recent places"
          onPress={confirmClear}
        />
      </View>
      {places.map((place, index) => (
        <ListRow
          key={index}
          icon={ClockIcon}
          tone="muted"
          title={place.name}
          subtitle={place.address}
          onPress={() => onSelect(place)}
        />
      ))}
    </View>
  );
}
