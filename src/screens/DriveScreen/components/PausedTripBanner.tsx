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
      message="Paused. New routes need your location."
      action={{label: 'Allow', onPress: () => setHasConsent(true)}}
    />
  );
}
