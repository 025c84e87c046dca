import {useSetAtom} from 'jotai';
import PauseIcon from 'lucide-react-native/icons/pause';

import {hasPausedTripConsentAtom} from '@/atoms/trip';
import Banner from '@/components/Banner';

export default function PausedTripBanner() {
  const setHasConsent = useSetAtom(hasPausedTripConsentAtom);
  return (
    <Banner
      tone="moderate"
      icon={PauseIcon}
      message="Location paused. New routes need it; your circle won't see it."
      action={{label: 'Allow', onPress: () => setHasConsent(true)}}
    />
  );
}
