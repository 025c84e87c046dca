import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {devApi} from '../devApi';

export function PlacesControls() {
  return (
    <ControlSection title="Doorbell (pairing code BELL1234)">
      <ActionButton
        label="Ring the doorbell"
        onPress={() => devApi.post('/doorbell/ring')}
      />
    </ControlSection>
  );
}
