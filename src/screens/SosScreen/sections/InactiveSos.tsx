import {View} from 'react-native';

import Screen from '@/components/Screen';
import EmergencyCallButton from '@/components/sos/EmergencyCallButton';
import SosButton from '@/components/sos/SosButton';
import SosContactsRow from '@/components/sos/SosContactsRow';
import Text from '@/components/Text';

export default function InactiveSos() {
  return (
    <Screen
      title="Get help"
      footer={<EmergencyCallButton variant="destructive" />}>
      <View className="grow items-center justify-center gap-2 pt-6">
        <SosButton size={160} />
        <Text variant="heading" className="mt-6 text-center">
          Hold to send an SOS
        </Text>
        <Text className="text-center text-muted">
          Your contacts are alerted and see your live location until you stop
          it.
        </Text>
      </View>
      <SosContactsRow />
    </Screen>
  );
}
