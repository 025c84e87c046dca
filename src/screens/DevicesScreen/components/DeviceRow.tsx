import SmartphoneIcon from 'lucide-react-native/icons/smartphone';

import type {DeviceSession} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import {formatDay} from '@/domain/formatTime';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';

export default function DeviceRow({device}: {device: DeviceSession}) {
  const {api, queryClient} = useSession();
  const name = device.deviceName || 'Unknown device';
  const revocation = useDestructiveAction({
    title: `Sign out ${name}?`,
    message:
      "It will stop sending its location and can no longer see your family's.",
    confirmLabel: 'Sign it out',
    action: async () => {
      await api.delete('/sessions/{id}', {path: {id: device.id}});
      await refetchResource(queryClient, 'sessions');
    },
  });

  return (
    <ListRow
      icon={SmartphoneIcon}
      title={name}
      subtitle={`Added: ${formatDay(device.createdAt)}\nLast used: ${formatDay(device.renewedAt)}`}
      trailing={
        device.isCurrent ? (
          <Badge label="This phone" tone="low" />
        ) : (
          <Button
            label="Sign out"
            accessibilityLabel={`Sign out ${name}`}
            variant="destructive"
            isCompact
            isLoading={revocation.isPending}
            onPress={revocation.start}
          />
        )
      }
    />
  );
}
