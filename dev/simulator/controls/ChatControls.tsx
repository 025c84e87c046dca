import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {devApi} from '../devApi';
import {useSimulator} from '../SimulatorProvider';

export function ChatControls() {
  const {demo} = useSimulator();
  return (
    <ControlSection title="Chat">
      {demo.members.map(({name, email}) => (
        <ActionButton
          key={email}
          label={`Reply as ${name}`}
          onPress={() =>
            devApi.post('/chat/messages', {
              senderEmail: email,
              body: 'On my way, ten minutes out.',
            })
          }
        />
      ))}
    </ControlSection>
  );
}
