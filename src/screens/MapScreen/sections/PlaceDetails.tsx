import {useNavigation} from '@react-navigation/native';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';

import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import type {NamedPlace} from '@/domain/geo';

import SheetContent from '../components/SheetContent';

export default function PlaceDetails({place}: {place: NamedPlace}) {
  const {navigate} = useNavigation();
  const {name, address, lat, lng} = place;
  return (
    <SheetContent title={name}>
      {address ? (
        <Text variant="caption" className="-mt-3">
          {address}
        </Text>
      ) : null}
      <Button
        icon={NavigationIcon}
        label="Route there"
        isCompact
        onPress={() => navigate('RoutePlanner', {destination: place})}
      />
      <View>
        <ListRow
          icon={GaugeIcon}
          title="Worry Score"
          onPress={() => navigate('WorryScore', {point: {lat, lng}, name})}
        />
        <ListRow
          icon={FileTextIcon}
          title="Threat report"
          onPress={() => navigate('ThreatReport', {place})}
        />
        <ListRow
          icon={MessageCircleIcon}
          title="Share in chat"
          onPress={() => navigate('ShareToChat', {place})}
        />
      </View>
    </SheetContent>
  );
}
