import {refetchResource} from '@/api/queryCache';
import CircleNameForm from '@/components/account/CircleNameForm';
import {useCircle} from '@/hooks/useCircle';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

export default function RenameCircleScreen({
  navigation,
}: StackScreenProps<'RenameCircle'>) {
  const {api, queryClient} = useSession();
  const circle = useCircle().data;
  return (
    <CircleNameForm
      title="Rename circle"
      submitLabel="Save"
      initialName={circle?.name}
      onSave={async body => {
        await api.patch('/circle', {body});
        await refetchResource(queryClient, 'circle');
        navigation.goBack();
      }}
    />
  );
}
