import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {devApi} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

const ACTION_LABELS = {
  raise: 'Maya sends an SOS',
  crash: 'Maya crashes',
  stop: 'Maya stops it',
  respond: 'Sam responds',
};

export function SosControls() {
  const {accelerometer} = useSimulator();
  return (
    <ControlSection title="SOS">
      {Object.entries(ACTION_LABELS).map(([action, label]) => (
        <ActionButton
          key={action}
          label={label}
          onPress={() => devApi.post(`/sos/${action}`)}
        />
      ))}
      <ActionButton
        label="Drop this phone"
        onPress={() => accelerometer.emitDrop()}
      />
    </ControlSection>
  );
}
