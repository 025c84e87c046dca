import {useNavigation} from '@react-navigation/native';
import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import PlusIcon from 'lucide-react-native/icons/plus';

import {isAlertEnabled} from '@/api/alertSettings';
import type {AlertSettings} from '@/api/generated';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import {usePlaces} from '@/hooks/usePlaces';

export default function SpotAlerts({settings}: {settings: AlertSettings}) {
  const {navigate} = useNavigation();
  const places = usePlaces();
  return (
    <Section title="Spots">
      {places.map(place => (
        <ListRow
          key={place.id}
          icon={BookmarkIcon}
          title={place.name}
          subtitle={describeAlerts(settings, place.id)}
          onPress={() => navigate('Spot', {placeId: place.id})}
        />
      ))}
      {places.length === 0 && (
        <ListRow
          icon={PlusIcon}
          title="Add a Spot"
          onPress={() => navigate('SpotEditor', {})}
        />
      )}
    </Section>
  );
}

function describeAlerts(settings: AlertSettings, targetId: string): string {
  const hasDepartures = isAlertEnabled(settings, {kind: 'departure', targetId});
  if (isAlertEnabled(settings, {kind: 'arrival', targetId})) {
    return hasDepartures ? 'Arrivals and departures' : 'Arrivals only';
  }
  return hasDepartures ? 'Departures only' : 'Off';
}
