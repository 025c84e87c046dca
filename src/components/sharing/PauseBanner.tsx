import {useAtomValue} from 'jotai';
import PauseIcon from 'lucide-react-native/icons/pause';
import {match} from 'ts-pattern';

import {isOnlineAtom} from '@/atoms/device';
import {isSosActiveAtom} from '@/atoms/location';
import {PAUSE_QUEUE} from '@/background/location/pause';
import Banner from '@/components/Banner';
import {useOutboxItems} from '@/hooks/useOutboxItems';
import {usePause} from '@/hooks/usePause';

/** Renders nothing unless sharing is paused. */
export default function PauseBanner() {
  const {isPaused, togglePause} = usePause();
  const isSosActive = useAtomValue(isSosActiveAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const isPending = useOutboxItems(PAUSE_QUEUE).length > 0;
  if (!isPaused) {
    return null;
  }
  const message = match({isSosActive, isPending, isOnline})
    .with(
      {isSosActive: true},
      () => 'Sharing is paused, except with your SOS contacts.',
    )
    .with(
      {isPending: true, isOnline: false},
      () => "Paused. Your last location shows until you're online.",
    )
    .otherwise(() => 'Sharing is paused.');
  return (
    <Banner
      icon={PauseIcon}
      message={message}
      action={{label: 'Resume', onPress: togglePause}}
    />
  );
}
