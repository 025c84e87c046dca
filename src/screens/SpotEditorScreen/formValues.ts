import type {NamedPlace} from '@/domain/geo';
import type {StackParams} from '@/navigation/types';

const DEFAULT_RADIUS_M = 150;

export interface SpotFormValues {
  name: string;
  position: NamedPlace | null;
  radiusM: number;
  isShared: boolean;
}

export function createFormValues({
  place,
  position,
}: StackParams['SpotEditor']): SpotFormValues {
  if (!place) {
    return {
      name: '',
      position: position ?? null,
      radiusM: DEFAULT_RADIUS_M,
      isShared: false,
    };
  }
  const {name, address, lat, lng, radiusM, circleId} = place;
  return {
    name,
    position: {name: address || 'Pinned on the map', lat, lng},
    radiusM,
    isShared: circleId !== null,
  };
}
