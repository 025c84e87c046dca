import LocateOffIcon from 'lucide-react-native/icons/locate-off';
import PauseIcon from 'lucide-react-native/icons/pause';

import type {Coordinate} from '@/api/generated';
import EmptyState from '@/components/EmptyState';
import PermissionBanner from '@/components/PermissionBanner';
import {usePlacePicker} from '@/hooks/usePlacePicker';

interface Props {
  /** The position that the pause keeps on the phone, or null if there is no fix. */
  pausedPosition: Coordinate | null;
  onSelect(point: Coordinate, name?: string): void;
}

export default function NoPositionSection({pausedPosition, onSelect}: Props) {
  const pickPlace = usePlacePicker();

  async function choosePlace() {
    const place = await pickPlace({title: 'Check a place'});
    if (place) {
      onSelect(place, place.name);
    }
  }

  if (pausedPosition) {
    return (
      <EmptyState
        icon={PauseIcon}
        title="Your location is paused"
        message="Checking sends this spot to Porchlight. It isn't saved, and your circle won't see it."
        action={{
          label: 'Check this spot',
          onPress: () => onSelect(pausedPosition),
        }}
      />
    );
  }
  return (
    <>
      <PermissionBanner
        name="location"
        message="Allow location to see the score around you."
      />
      <EmptyState
        icon={LocateOffIcon}
        title="We can't tell where you are"
        message="You can still check any address or place."
        action={{label: 'Choose a place', onPress: choosePlace}}
      />
    </>
  );
}
