import {View} from 'react-native';

import Card from './Card';
import Text from './Text';

interface Props {
  /** Formatted values by their labels. */
  values: Record<string, string>;
}

export default function StatisticsRow({values}: Props) {
  return (
    <Card className="flex-row flex-wrap justify-between gap-3">
      {Object.entries(values).map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}>
          <Text className="font-bold text-lg">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}
