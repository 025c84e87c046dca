import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Logo from '@/components/Logo';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import type {StackScreenProps} from '@/navigation/types';
import {useRuntime} from '@/runtime/RuntimeProvider';

import PorchIllustration from './components/PorchIllustration';

export default function WelcomeScreen({
  navigation,
}: StackScreenProps<'Welcome'>) {
  const {wasRevoked} = useRuntime();
  const footer = (
    <>
      <Button
        label="Get started"
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        label="I have an account"
        variant="secondary"
        onPress={() => navigation.navigate('SignIn')}
      />
    </>
  );
  return (
    <Screen footer={footer} contentClassName="pb-3">
      <View className="flex-row items-center gap-2.5">
        <Logo size={40} />
        <Text className="font-bold text-xl">Porchlight</Text>
      </View>
      {wasRevoked && (
        <Banner
          tone="moderate"
          icon={TriangleAlertIcon}
          message="You were signed out, so SOS and location sharing are off on this phone."
        />
      )}
      <View className="min-h-40 grow overflow-hidden rounded-3xl bg-navy">
        <View className="absolute inset-0">
          <PorchIllustration />
        </View>
      </View>
      <View className="gap-2">
        <Text variant="title">Get everyone home safe</Text>
        <Text className="text-muted">
          A live map of your family, safer routes, storm warnings and an SOS
          that reaches the people you trust.
        </Text>
      </View>
    </Screen>
  );
}
