import {useAtom} from 'jotai';
import CctvIcon from 'lucide-react-native/icons/cctv';
import FlameIcon from 'lucide-react-native/icons/flame';
import TornadoIcon from 'lucide-react-native/icons/tornado';
import {View} from 'react-native';

import Text from '@/components/Text';
import ToggleRow from '@/components/ToggleRow';

import {mapLayersAtom} from '../atoms';
import SheetContent from '../components/SheetContent';

const LAYER_ROWS = [
  {name: 'crime', icon: FlameIcon, title: 'Crime heat'},
  {name: 'storms', icon: TornadoIcon, title: 'Storms'},
  {name: 'cameras', icon: CctvIcon, title: 'Road cameras'},
] as const;

export default function LayerOptions() {
  const [layers, setLayers] = useAtom(mapLayersAtom);
  return (
    <SheetContent title="Map layers">
      <View>
        {LAYER_ROWS.map(({name, ...row}) => (
          <ToggleRow
            key={name}
            {...row}
            value={layers[name]}
            onChange={isShown => setLayers({...layers, [name]: isShown})}
          />
        ))}
      </View>
      <Text variant="caption">
        Press and hold anywhere on the map for its Worry Score.
      </Text>
    </SheetContent>
  );
}
