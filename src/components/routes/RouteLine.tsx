import type {Coordinate} from '@/api/generated';
import {useColors} from '@/hooks/useColors';
import {useServices} from '@/services/ServicesProvider';

interface Props {
  points: Coordinate[];
  isSelected?: boolean;
  onPress?(): void;
}

export default function RouteLine({points, isSelected = true, onPress}: Props) {
  const {Polyline} = useServices().map;
  const colors = useColors();
  const zIndex = isSelected ? 3 : 1;
  return (
    <>
      <Polyline
        points={points}
        color={colors.surface}
        width={9}
        zIndex={zIndex}
        onPress={onPress}
      />
      <Polyline
        points={points}
        color={isSelected ? colors.primary : `${colors.muted}99`}
        width={isSelected ? 6 : 5}
        zIndex={zIndex + 1}
        onPress={onPress}
      />
    </>
  );
}
