import {LogSection} from '../components/LogSection';
import type {RecordedMail, RecordedPush} from '../devApi';
import {useSimulator} from '../SimulatorProvider';
import {useDevQuery} from '../useDevQuery';

/** What the server handed to its fake senders, for all users. */
export function ServerOutput() {
  const {demo} = useSimulator();
  const {data: pushes = []} = useDevQuery<RecordedPush[]>('/pushes');
  const {data: mail = []} = useDevQuery<RecordedMail[]>('/mail');

  const getUserName = (userId: string) =>
    demo.members.find(member => member.id === userId)?.name ?? userId;

  return (
    <>
      <LogSection
        title="Pushes"
        entries={pushes.map(push => ({
          heading: `To ${getUserName(push.userId)}: ${push.title}`,
          text: push.body,
        }))}
      />
      <LogSection
        title="Mail"
        entries={mail.map(message => ({
          heading: `To ${message.to}: ${message.subject}`,
          text: message.body,
        }))}
      />
    </>
  );
}
