import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import {Fragment} from 'react';

import type {Place} from '@/api/generated';
import {usePlaces} from '@/hooks/usePlaces';

import IconMarker from './IconMarker';
import RadiusCircle from './RadiusCircle';

/** Draws the user's Spots inside a MapView. */
export default function PlaceLayer({onSelect}: {onSelect(place: Place): void}) {
  return usePlaces().map(place => (
    <Fragment key={place.id}>
      <RadiusCircle center={place} radiusM={place.radiusM} />
      <IconMarker
        icon={BookmarkIcon}
        size={32}
        position={place}
        accessibilityLabel={`Spot: ${place.name}`}
        onPress={() => onSelect(place)}
      />
    </Fragment>
  ));
}
