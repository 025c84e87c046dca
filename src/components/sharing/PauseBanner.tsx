import {useAtomValue} from 'jotai';
import PauseIcon from 'lucide-react-native/icons/pause';

import {isSosActiveAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import {usePause} from '@/hooks/usePause';

/** Renders nothing unless sharing is paused. */
export default function PauseBanner() {
  const {isPaused, togglePause} = usePause();
  const isSosActive = useAtomValue(isSosActiveAtom);
  if (!isPaused) {
    return null;
  }
  return (
    <Banner
      icon={PauseIcon}
      message={
        isSosActive
          ? 'Sharing is paused, except with your SOS contacts.'
          : 'Sharing is paused.'
      }
      action={{label: 'Resume', onPress: togglePause}}
    />
  );
}
