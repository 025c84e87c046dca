import {useEffect, useState} from 'react';

import {SEPARATED_TAGS} from '../../fakes/trackerAdvertisements';
import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {Select} from '../components/Select';
import {useSimulator} from '../SimulatorProvider';

const TAG_LABELS = {
  none: 'None',
  airtag: 'AirTag',
  smart_tag: 'SmartTag',
  find_hub: 'Find Hub',
  tile: 'Tile',
};

export function TrackersControls() {
  const {bluetooth} = useSimulator();
  const [kind, setKind] = useState<keyof typeof TAG_LABELS>('none');

  useEffect(
    () =>
      bluetooth.scanStarts.subscribe(() => {
        if (kind !== 'none') {
          bluetooth.advertise({deviceId: kind, ...SEPARATED_TAGS[kind]});
        }
      }),
    [bluetooth, kind],
  );

  return (
    <ControlSection title="Trackers">
      <Select
        label="Planted tag"
        value={kind}
        optionLabels={TAG_LABELS}
        onChange={setKind}
      />
      <ActionButton
        label="Bluetooth off"
        onPress={() => bluetooth.setState('off')}
      />
      <ActionButton
        label="Bluetooth on"
        onPress={() => bluetooth.setState('on')}
      />
      <p>Plant a tag, then drive for two minutes.</p>
    </ControlSection>
  );
}
