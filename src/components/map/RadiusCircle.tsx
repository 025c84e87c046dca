import type {Coordinate} from '@/api/generated';
import {useColors} from '@/hooks/useColors';
import {useServices} from '@/services/ServicesProvider';

interface Props {
  center: Coordinate;
  radiusM: number;
}

export default function RadiusCircle(props: Props) {
  const {Circle} = useServices().map;
  const {primary} = useColors();
  return <Circle {...props} fillColor={`${primary}26`} strokeColor={primary} />;
}
