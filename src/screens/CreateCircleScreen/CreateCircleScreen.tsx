import CircleNameForm from '@/components/account/CircleNameForm';
import {useCircleEntry} from '@/hooks/useCircleEntry';
import {useSession} from '@/runtime/SessionProvider';

export default function CreateCircleScreen() {
  const {api} = useSession();
  const enterCircle = useCircleEntry();
  return (
    <CircleNameForm
      title="Create a circle"
      submitLabel="Create circle"
      onSave={async (body, leaveScreen) => {
        const circle = await api.post('/circle', {body});
        leaveScreen(() => enterCircle(circle));
      }}
    />
  );
}
