import {useNavigation} from '@react-navigation/native';

import Banner from '@/components/Banner';
import PermissionBanner from '@/components/PermissionBanner';
import {useHasFeature} from '@/hooks/useCurrentUser';

/** Says what keeps alerts about members from arriving, if anything does. */
export default function AlertRequirementBanner() {
  const {navigate} = useNavigation();
  return useHasFeature('location_sharing') ? (
    <PermissionBanner
      name="notifications"
      message="Allow notifications to get these alerts."
    />
  ) : (
    <Banner
      message="These alerts need a circle with a Family plan."
      action={{
        label: 'See plans',
        onPress: () => navigate('Plan', {feature: 'location_sharing'}),
      }}
    />
  );
}
