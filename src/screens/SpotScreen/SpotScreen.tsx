import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import PencilIcon from 'lucide-react-native/icons/pencil';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import {toNamedPlace} from '@/domain/places';
import {usePlaces} from '@/hooks/usePlaces';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import SpotDetails from './sections/SpotDetails';

export default function SpotScreen({
  navigation,
  route,
}: StackScreenProps<'Spot'>) {
  const {userId} = useSession();
  const place = usePlaces().find(({id}) => id === route.params.placeId);

  if (!place) {
    return (
      <Screen title="Spot">
        <EmptyState
          icon={BookmarkIcon}
          title="This Spot isn't available"
          message="It may have been deleted or made private."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={place.name}
      headerTrailing={
        place.ownerId === userId && (
          <IconButton
            icon={PencilIcon}
            label="Edit Spot"
            onPress={() => navigation.navigate('SpotEditor', {place})}
          />
        )
      }
      footer={
        <Button
          icon={NavigationIcon}
          label="Route there"
          onPress={() =>
            navigation.navigate('RoutePlanner', {
              destination: toNamedPlace(place),
            })
          }
        />
      }>
      <SpotDetails place={place} />
    </Screen>
  );
}
