import {useNavigation} from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import BookmarkPlusIcon from 'lucide-react-native/icons/bookmark-plus';

import type {Coordinate} from '@/api/generated';
import Button from '@/components/Button';
import {getHome, type NamedPlace} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {usePlaces} from '@/hooks/usePlaces';

/** Opens the Spot at `position`, or offers to save one there. */
export default function SpotButton({position}: {position: NamedPlace}) {
  const {navigate} = useNavigation();
  const isAtPosition = (point: Coordinate | null) =>
    point?.lat === position.lat && point.lng === position.lng;
  const place = usePlaces().find(isAtPosition);
  const isHome = isAtPosition(getHome(useCurrentUser()));

  return isHome && !place ? null : (
    <Button
      icon={place ? BookmarkIcon : BookmarkPlusIcon}
      label={place ? 'Spot and alerts' : 'Save as a Spot'}
      variant="secondary"
      isCompact
      className="grow"
      onPress={() =>
        place
          ? navigate('Spot', {placeId: place.id})
          : navigate('SpotEditor', {position})
      }
    />
  );
}
