import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {Insights} from '@/api/generated';
import Button from '@/components/Button';
import Text from '@/components/Text';
import {formatTime} from '@/domain/formatTime';

export default function LatePrompt({briefing}: Pick<Insights, 'briefing'>) {
  const navigation = useNavigation();
  const visit = briefing.find(({isLate}) => isLate);
  if (!visit) {
    return null;
  }
  return (
    <View className="gap-2 rounded-xl bg-moderate-tint p-4">
      <Text variant="heading" className="text-moderate">
        Later than usual
      </Text>
      <Text>
        {visit.name}: you usually arrive around {formatTime(visit.usualAt)}. No
        one else has been told.
      </Text>
      <Button
        label="Start a safety timer"
        isCompact
        onPress={() => navigation.navigate('SafetyTimer')}
      />
      <Button
        label="Message your family"
        variant="secondary"
        isCompact
        className="bg-surface"
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Chats'}, {pop: true})
        }
      />
    </View>
  );
}
