import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {useStorms} from '@/hooks/useStorms';

import StormShape from './StormShape';

/** The cones, warnings and watches near the family. Render it inside a MapView. */
export default function StormLayer() {
  const navigation = useNavigation();
  const {storms} = useStorms();
  const openStorm = useCallback(
    (stormId: string) => navigation.navigate('Storms', {stormId}),
    [navigation],
  );
  return storms
    .filter(storm => storm.level !== 'advisory')
    .map(storm => (
      <StormShape key={storm.id} storm={storm} onPress={openStorm} />
    ));
}
