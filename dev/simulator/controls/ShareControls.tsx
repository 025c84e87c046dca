import {useState} from 'react';

import type {SharedContent} from '@/services/shareTargets';

import {browserPhotos} from '../../preview/services/photos';
import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {Select} from '../components/Select';
import {useSimulator} from '../SimulatorProvider';

export function ShareControls() {
  const {shareTargets} = useSimulator();
  const [threadId, setThreadId] = useState('');
  const targetLabels = Object.fromEntries(
    shareTargets.targets.map(target => [target.threadId, target.title]),
  );

  function shareContent(content: SharedContent) {
    shareTargets.receiveShare(content, threadId || null);
  }

  async function sharePhoto() {
    const photo = await browserPhotos.pickPhoto('library');
    if (photo) {
      shareContent({kind: 'photo', photo});
    }
  }

  return (
    <ControlSection title="Share from another app">
      <Select
        label="Target"
        value={threadId}
        optionLabels={{'': 'Porchlight', ...targetLabels}}
        onChange={setThreadId}
      />
      <ActionButton
        label="Link"
        onPress={() =>
          shareContent({
            kind: 'text',
            text: 'Dinner here? https://example.com/menu',
          })
        }
      />
      <ActionButton label="Photo" onPress={sharePhoto} />
      <ActionButton
        label="Unsupported file"
        onPress={() => shareContent({kind: 'unsupported'})}
      />
    </ControlSection>
  );
}
