import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import CarIcon from 'lucide-react-native/icons/car';
import ClockIcon from 'lucide-react-native/icons/clock';
import HouseIcon from 'lucide-react-native/icons/house';
import PlaneIcon from 'lucide-react-native/icons/plane';
import SearchIcon from 'lucide-react-native/icons/search';
import {View} from 'react-native';

import {recentPlacesAtom} from '@/atoms/placePicker';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import LockedBadge from '@/components/plan/LockedBadge';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {getHome, type NamedPlace} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {usePlacePicker} from '@/hooks/usePlacePicker';

import ActiveTripCard from './sections/ActiveTripCard';

const MAX_RECENT_COUNT = 4;

export default function RoutesScreen() {
  const navigation = useNavigation();
  const pickPlace = usePlacePicker();
  const home = getHome(useCurrentUser());
  const recentPlaces = useAtomValue(recentPlacesAtom);

  function openPlanner(destination: NamedPlace | null) {
    if (destination) {
      navigation.navigate('RoutePlanner', {destination});
    }
  }

  return (
    <Screen title="Routes">
      <View className="gap-2">
        <Touchable
          onPress={async () =>
            openPlanner(await pickPlace({title: 'Where to?'}))
          }
          className="min-h-14 flex-row items-center gap-3 rounded-full bg-fill px-5">
          <Icon icon={SearchIcon} />
          <Text className="font-semibold text-lg">Where to?</Text>
        </Touchable>
        <Text variant="caption">
          Compare the fastest way with safer ones, scored on crime and typical
          traffic.
        </Text>
      </View>
      <ActiveTripCard />
      <Section title="Destinations">
        <ListRow
          icon={HouseIcon}
          title={home ? 'Home' : 'Set your Home'}
          subtitle={home ? undefined : 'Get the way back with one tap'}
          onPress={() =>
            home
              ? openPlanner({...home, name: 'Home'})
              : navigation.navigate('Home')
          }
        />
        {recentPlaces.slice(0, MAX_RECENT_COUNT).map(place => (
          <ListRow
            key={[place.name, place.lat, place.lng].join()}
            icon={ClockIcon}
            tone="muted"
            title={place.name}
            subtitle={place.address}
            onPress={() => openPlanner(place)}
          />
        ))}
      </Section>
      <Section title="Travel">
        <ListRow
          icon={CarIcon}
          title="Trips"
          subtitle="Plan ahead and see your past drives"
          trailing={<LockedBadge feature="trips" tierName="Plus" />}
          onPress={() => navigation.navigate('Trips')}
        />
        <ListRow
          icon={PlaneIcon}
          title="Flights"
          subtitle="Know when to leave for a pickup"
          trailing={<LockedBadge feature="flights" tierName="Plus" />}
          onPress={() => navigation.navigate('Flights')}
        />
      </Section>
    </Screen>
  );
}
