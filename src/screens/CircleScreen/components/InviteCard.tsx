import ShareIcon from 'lucide-react-native/icons/share';

import type {Circle} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Text from '@/components/Text';
import {formatInvitation} from '@/domain/circle';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

interface Props {
  circle: Circle;
  canReplaceCode: boolean;
}

export default function InviteCard({circle, canReplaceCode}: Props) {
  const {api, queryClient, services} = useSession();
  const replacement = useDestructiveAction({
    title: 'Replace the invite code?',
    message:
      'Invites you already sent will stop working. Everyone in the circle stays.',
    confirmLabel: 'Replace code',
    action: async () => {
      await api.post('/circle/invite-code');
      await refetchResource(queryClient, 'circle');
    },
  });

  return (
    <Card className="gap-1">
      <Text variant="caption" className="text-center">
        Invite code
      </Text>
      <Text
        selectable
        // Screen readers would pronounce the code as a word.
        aria-label={[...circle.inviteCode].join(' ')}
        className="mb-3 text-center font-bold text-2xl tracking-[6px]">
        {circle.inviteCode}
      </Text>
      <Button
        label="Share invite"
        icon={ShareIcon}
        onPress={() =>
          services.share
            .shareText(formatInvitation(circle))
            .catch(showErrorToast)
        }
      />
      {canReplaceCode && (
        <Button
          label="Get a new code"
          variant="plain"
          isCompact
          isLoading={replacement.isPending}
          onPress={replacement.start}
          className="-mb-2"
        />
      )}
    </Card>
  );
}
