import {useState} from 'react';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {Select} from '../components/Select';
import {devApi, LANDMARK_LABELS, type LandmarkId} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

const SCENARIO_LABELS = {
  tornado: 'Tornado warning',
  hurricane: 'Hurricane',
  watch: 'Flood watch',
  shelters: 'Open shelters',
  calm: 'Clear all',
  offline: 'Take feeds offline',
  online: 'Restore feeds',
};

export function StormsControls() {
  const {demo} = useSimulator();
  const [landmarkId, setLandmarkId] = useState<LandmarkId>('home');
  return (
    <ControlSection title="Storms">
      <Select
        label="Storm target"
        value={landmarkId}
        optionLabels={LANDMARK_LABELS}
        onChange={setLandmarkId}
      />
      {Object.entries(SCENARIO_LABELS).map(([scenario, label]) => (
        <ActionButton
          key={scenario}
          label={label}
          onPress={() =>
            devApi.post(`/storms/${scenario}`, demo.landmarks[landmarkId])
          }
        />
      ))}
    </ControlSection>
  );
}
