import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import PlaneIcon from 'lucide-react-native/icons/plane';
import PlusIcon from 'lucide-react-native/icons/plus';
import UnplugIcon from 'lucide-react-native/icons/unplug';

import {createFlightsQuery} from '@/api/flights';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

import FlightCard from '../components/FlightCard';

const NO_FLIGHTS_STATE = {
  icon: PlaneIcon,
  title: 'No flights yet',
  message:
    "Add one, and we'll tell you about delays and when to leave for the pickup.",
};
const NOT_CONNECTED_STATE = {
  icon: UnplugIcon,
  title: 'Flight tracking is not connected',
  message:
    "Porchlight isn't connected to a flight service yet. Check with the airline for now.",
};

export default function FlightList() {
  const navigation = useNavigation();
  const query = useQuery(createFlightsQuery(useSession()));
  return (
    <Screen
      title="Flights"
      contentClassName="gap-3"
      footer={
        query.data?.isConnected && (
          <Button
            label="Add a flight"
            icon={PlusIcon}
            onPress={() => navigation.navigate('AddFlight')}
          />
        )
      }>
      <QueryView query={query}>
        {({flights, isConnected}) =>
          flights.length === 0 ? (
            <EmptyState
              {...(isConnected ? NO_FLIGHTS_STATE : NOT_CONNECTED_STATE)}
            />
          ) : (
            <>
              {!isConnected && (
                <Banner
                  tone="moderate"
                  icon={UnplugIcon}
                  message={`${NOT_CONNECTED_STATE.title}.`}
                />
              )}
              {flights.map(flight => (
                <FlightCard key={flight.id} flight={flight} />
              ))}
              <Text variant="footnote">
                Times are in your phone's time zone.
              </Text>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
