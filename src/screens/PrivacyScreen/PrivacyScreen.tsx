import PauseIcon from 'lucide-react-native/icons/pause';

import Screen from '@/components/Screen';
import Text from '@/components/Text';
import ToggleRow from '@/components/ToggleRow';
import {usePause} from '@/hooks/usePause';

import AccessLogSection from './sections/AccessLogSection';
import CurrentViewersSection from './sections/CurrentViewersSection';

export default function PrivacyScreen() {
  const {isPaused, togglePause} = usePause();
  return (
    <Screen title="Privacy">
      <ToggleRow
        icon={PauseIcon}
        title="Pause sharing"
        subtitle="People you share with see “Paused”. SOS and crash check-in keep working."
        value={isPaused}
        onChange={togglePause}
      />
      <CurrentViewersSection />
      <AccessLogSection />
      <Text variant="footnote">
        Porchlight keeps this list and your location updates for 30 days.
      </Text>
    </Screen>
  );
}
