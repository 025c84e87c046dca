import LockIcon from 'lucide-react-native/icons/lock';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Screen from '@/components/Screen';
import GrantToggleList from '@/components/sharing/GrantToggleList';
import PauseBanner from '@/components/sharing/PauseBanner';
import SosContactsBanner from '@/components/sos/SosContactsBanner';
import StaleDataBanner from '@/components/StaleDataBanner';
import Text from '@/components/Text';
import {useHasFeature} from '@/hooks/useCurrentUser';
import {useGrants} from '@/hooks/useGrants';
import type {StackScreenProps} from '@/navigation/types';

export default function SharingScreen({
  navigation,
}: StackScreenProps<'Sharing'>) {
  const {query} = useGrants();
  const hasPlan = useHasFeature('location_sharing');
  return (
    <Screen
      title="Who can see you?"
      footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Text className="text-muted">
        People you turn on see where you are, your speed, your battery and your
        Home. Only you can change this.
      </Text>
      <StaleDataBanner query={query} />
      <PauseBanner />
      {!hasPlan && (
        <Banner
          icon={LockIcon}
          message="Live sharing starts once your circle has a Family plan."
          action={{
            label: 'See plans',
            onPress: () =>
              navigation.navigate('Plan', {feature: 'location_sharing'}),
          }}
        />
      )}
      <GrantToggleList />
      <Text variant="caption">
        If you send an SOS, your SOS contacts see where you are until it ends,
        whatever you choose here.
      </Text>
      <SosContactsBanner />
    </Screen>
  );
}
