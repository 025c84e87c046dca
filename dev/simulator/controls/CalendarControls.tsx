import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {devApi} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

export function CalendarControls() {
  const editorEmail = useSimulator().demo.members.at(-1)?.email;
  return (
    <ControlSection title="Calendar">
      <ActionButton
        label="Add a family event in 13 min"
        onPress={() => devApi.post('/calendar/imminent-event', {editorEmail})}
      />
    </ControlSection>
  );
}
