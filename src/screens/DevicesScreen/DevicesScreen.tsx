import {useQuery} from '@tanstack/react-query';
import {View} from 'react-native';

import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

import DeviceRow from './components/DeviceRow';

export default function DevicesScreen() {
  const {api} = useSession();
  const query = useQuery({
    queryKey: ['sessions'],
    queryFn: ({signal}) => api.get('/sessions', {signal}),
  });
  return (
    <Screen title="Devices">
      <Text className="text-muted">
        Each of these can see what you see. If one isn't yours, sign it out and
        change your password.
      </Text>
      <QueryView query={query}>
        {({sessions}) => (
          <View>
            {[...sessions]
              .sort((a, b) => Number(b.isCurrent) - Number(a.isCurrent))
              .map(device => (
                <DeviceRow key={device.id} device={device} />
              ))}
          </View>
        )}
      </QueryView>
    </Screen>
  );
}
