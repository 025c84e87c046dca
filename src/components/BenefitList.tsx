import CheckIcon from 'lucide-react-native/icons/check';
import {View} from 'react-native';

import Icon from './Icon';
import Text from './Text';

export default function BenefitList({benefits}: {benefits: string[]}) {
  return (
    <View className="gap-2">
      {benefits.map(benefit => (
        <View key={benefit} className="flex-row gap-2.5">
          <Icon icon={CheckIcon} color="low" />
          <Text className="flex-1 text-sm">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
