import {useSetAtom} from 'jotai';
import LayersIcon from 'lucide-react-native/icons/layers';
import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';

import IconButton from '@/components/IconButton';
import {usePause} from '@/hooks/usePause';

import {selectionAtom} from '../atoms';
import RecenterButton from '../components/RecenterButton';

export default function MapControls() {
  const setSelection = useSetAtom(selectionAtom);
  const {isPaused, togglePause} = usePause();
  return (
    <>
      <IconButton
        variant="floating"
        icon={LayersIcon}
        label="Map layers"
        onPress={() => setSelection({kind: 'layers'})}
      />
      <IconButton
        variant={isPaused ? 'filled' : 'floating'}
        icon={isPaused ? PlayIcon : PauseIcon}
        label={isPaused ? 'Resume sharing' : 'Pause sharing'}
        onPress={togglePause}
      />
      <RecenterButton />
    </>
  );
}
