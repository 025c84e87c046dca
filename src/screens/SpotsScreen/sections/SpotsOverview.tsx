import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import PlusIcon from 'lucide-react-native/icons/plus';
import {View} from 'react-native';

import type {Place} from '@/api/generated';
import {createPlacesQuery} from '@/api/places';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import FittedMap from '@/components/map/FittedMap';
import PlaceLayer from '@/components/map/PlaceLayer';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {useSession} from '@/runtime/SessionProvider';

import SpotGroup from './SpotGroup';

export default function SpotsOverview() {
  const {navigate} = useNavigation();
  const query = useQuery(createPlacesQuery(useSession()));
  const openPlace = (place: Place) => navigate('Spot', {placeId: place.id});
  const footer = (
    <Button
      icon={PlusIcon}
      label="Add a Spot"
      onPress={() => navigate('SpotEditor', {})}
    />
  );
  return (
    <Screen title="Spots" footer={footer}>
      <QueryView query={query}>
        {places =>
          places.length === 0 ? (
            <EmptyState
              icon={BookmarkIcon}
              title="No Spots yet"
              message="Save school, work or practice, and hear when someone arrives or leaves."
            />
          ) : (
            <>
              <View className="h-52 overflow-hidden rounded-xl border border-border">
                <FittedMap
                  accessibilityLabel="Map of your Spots"
                  points={places}
                  isInteractive={false}>
                  <PlaceLayer onSelect={openPlace} />
                </FittedMap>
              </View>
              <SpotGroup
                title="Shared with your circle"
                places={places.filter(place => place.circleId !== null)}
                onSelect={openPlace}
              />
              <SpotGroup
                title="Only you"
                places={places.filter(place => place.circleId === null)}
                onSelect={openPlace}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
