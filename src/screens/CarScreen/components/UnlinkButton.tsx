import {refetchResource} from '@/api/queryCache';
import Button from '@/components/Button';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';

export default function UnlinkButton() {
  const {api, queryClient} = useSession();
  const unlink = useDestructiveAction({
    title: 'Unlink your car?',
    message:
      "Porchlight forgets where it's parked. To link it again you'll need a pairing code.",
    confirmLabel: 'Unlink car',
    action: async () => {
      await api.delete('/car');
      await refetchResource(queryClient, 'car');
    },
  });
  return (
    <Button
      label="Unlink"

      variant="plain"
      isCompact
      isLoading={unlink.isPending}
      onPress={unlink.start}
    />
  );
}
