import {refetchResource} from '@/api/queryCache';
import CircleNameForm from '@/components/account/CircleNameForm';
import {useCircle} from '@/hooks/useCircle';
import {useSession} from '@/runtime/SessionProvider';

export default function RenameCircleScreen() {
  const {api, queryClient} = useSession();
  const circle = useCircle().data;
  return (
    <CircleNameForm
      title="Rename circle"
      submitLabel="Save"
      initialName={circle?.name}
      onSave={async (body, leaveScreen) => {
        await api.patch('/circle', {body});
        await refetchResource(queryClient, 'circle');
        leaveScreen();
      }}
    />
  );
}
