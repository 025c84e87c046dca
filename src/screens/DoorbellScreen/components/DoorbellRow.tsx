import DoorClosedIcon from 'lucide-react-native/icons/door-closed';

import {unlinkDoorbell} from '@/api/doorbell';
import type {Doorbell} from '@/api/generated';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useMemberName} from '@/hooks/useMemberName';
import {useSession} from '@/runtime/SessionProvider';

export default function DoorbellRow({name, ownerId}: Doorbell) {
  const session = useSession();
  const ownerName = useMemberName(ownerId) ?? 'a member';
  const isOwn = ownerId === session.userId;
  const unlinking = useDestructiveAction({
    title: 'Unlink your doorbell?',
    message:
      'Its rings will stop arriving, and their history will be deleted for everyone.',
    confirmLabel: 'Unlink',
    action: () => unlinkDoorbell(session),
  });
  return (
    <ListRow
      icon={DoorClosedIcon}
      title={name}
      subtitle={isOwn ? 'At your Home' : `At ${ownerName}'s Home`}
      trailing={
        isOwn && (
          <Button
            label="Unlink"
            accessibilityLabel="Unlink doorbell"
            variant="plain"
            isCompact
            className="px-0"
            isLoading={unlinking.isPending}
            onPress={unlinking.start}
          />
        )
      }
    />
  );
}
