import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import {BRAND_COLORS} from '@/constants/theme';
import type {MarkerProps} from '@/services/map';
import {useServices} from '@/services/ServicesProvider';

interface Props extends Omit<MarkerProps, 'children'> {
  icon: LucideIcon;
  /** Dark enough for a white icon: one of BRAND_COLORS or LIGHT_COLORS. */
  backgroundColor?: string;
  size?: number;
}

/** A round pin for a place, such as Home, a destination or a shelter. */
export default function IconMarker({
  icon,
  backgroundColor = BRAND_COLORS.navy,
  size = 44,
  ...markerProps
}: Props) {
  const {Marker} = useServices().map;
  return (
    <Marker contentKey={backgroundColor} {...markerProps}>
      <View
        className="items-center justify-center rounded-full border-[3px] border-white"
        style={{backgroundColor, width: size, height: size}}>
        <Icon icon={icon} color="white" size={size * 0.45} />
      </View>
    </Marker>
  );
}
