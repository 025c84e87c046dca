import {View} from 'react-native';

import {formatDistance} from '@/domain/formatUnits';

import Chip from './Chip';

const RADIUS_OPTIONS_M = [75, 150, 300, 500];

interface Props {
  radiusM: number;
  onChange(radiusM: number): void;
}

export default function RadiusPicker({radiusM, onChange}: Props) {
  return (
    <View
      role="radiogroup"
      aria-label="Radius"
      className="mt-1 flex-row flex-wrap gap-2">
      {RADIUS_OPTIONS_M.map(optionM => (
        <Chip
          key={optionM}
          label={formatDistance(optionM)}
          isSelected={optionM === radiusM}
          onPress={() => onChange(optionM)}
        />
      ))}
    </View>
  );
}
