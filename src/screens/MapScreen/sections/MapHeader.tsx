import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import SearchIcon from 'lucide-react-native/icons/search';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Avatar from '@/components/Avatar';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constants/theme';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {usePlacePicker} from '@/hooks/usePlacePicker';

import {selectionAtom} from '../atoms';
import MapNotices from './MapNotices';

interface Props {
  /** The height of the cards and controls, which the notices must not reach. */
  bottomInset: number;
  /** Leaves the space above a sheet to the map. */
  isCompact: boolean;
  onHeightChange(height: number): void;
}

export default function MapHeader({
  bottomInset,
  isCompact,
  onHeightChange,
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const pickPlace = usePlacePicker();
  const setSelection = useSetAtom(selectionAtom);

  async function searchPlace() {
    const place = await pickPlace({title: 'Search a place'});
    if (place) {
      setSelection({kind: 'place', place});
    }
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-5 top-0"
      style={{bottom: bottomInset}}>
      <View
        pointerEvents="box-none"
        className="shrink gap-2"
        onLayout={({nativeEvent}) => onHeightChange(nativeEvent.layout.height)}
        style={{paddingTop: insets.top + 8}}>
        <View pointerEvents="box-none" className="flex-row items-center gap-3">
          <Touchable
            onPress={searchPlace}
            style={FLOATING_SHADOW}
            className="min-h-12 flex-1 flex-row items-center gap-2 rounded-full bg-surface px-4">
            <Icon icon={SearchIcon} color="muted" />
            <Text numberOfLines={1} className="flex-1 text-muted">
              Search a place
            </Text>
          </Touchable>
          <Touchable
            aria-label="Settings"
            onPress={() => navigation.navigate('Settings')}
            style={FLOATING_SHADOW}
            className="rounded-full border-2 border-surface bg-surface">
            <Avatar name={user.displayName} userId={user.id} size={44} />
          </Touchable>
        </View>
        {!isCompact && <MapNotices />}
      </View>
    </View>
  );
}
