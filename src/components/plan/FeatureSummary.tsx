import {useNavigation} from '@react-navigation/native';

import type {Feature} from '@/api/generated';
import Banner from '@/components/Banner';
import Introduction from '@/components/Introduction';
import {FEATURE_TEXTS} from '@/constants/plans';

export default function FeatureSummary({feature}: {feature: Feature}) {
  const navigation = useNavigation();
  const {icon, name, description} = FEATURE_TEXTS[feature];
  return (
    <>
      <Introduction icon={icon} title={name} message={description} />
      {feature === 'trackers' && (
        <Banner
          tone="moderate"
          message="Think you're being tracked?"
          action={{
            label: 'What to do',
            onPress: () => navigation.navigate('TrackerGuidance'),
          }}
        />
      )}
    </>
  );
}
