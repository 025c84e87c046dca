import {useNavigation} from '@react-navigation/native';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import NavigationIcon from 'lucide-react-native/icons/navigation';
import {View} from 'react-native';

import Button from '@/components/Button';
import Text from '@/components/Text';
import type {NamedPlace} from '@/domain/geo';

import SheetContent from '../components/SheetContent';
import SpotButton from '../components/SpotButton';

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
      <View className="flex-row flex-wrap gap-2">
        <Button
          icon={NavigationIcon}
          label="Route there"
          isCompact
          className="grow"
          onPress={() => navigate('RoutePlanner', {destination: place})}
        />
        <Button
          icon={GaugeIcon}
          label="Worry Score"
          variant="secondary"
          isCompact
          className="grow"
          onPress={() => navigate('WorryScore', {point: {lat, lng}, name})}
        />
        <SpotButton position={place} />
      </View>
    </SheetContent>
  );
}
