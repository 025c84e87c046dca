import UserMinusIcon from 'lucide-react-native/icons/user-minus';

import type {CircleMember} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import IconButton from '@/components/IconButton';
import ListRow from '@/components/ListRow';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import {useSession} from '@/runtime/SessionProvider';

import {removeMember} from '../removeMember';

interface Props {
  member: CircleMember;
  canRemove: boolean;
}

export default function MemberRow({member, canRemove}: Props) {
  const session = useSession();
  const {userId, displayName} = member;
  const removal = useDestructiveAction({
    title: `Remove ${displayName}?`,
    message: `${displayName} loses the circle's map, chat, calendar and SOS alerts. The invite code changes, so the old one won't let them back in.`,
    confirmLabel: 'Remove from circle',
    action: () => removeMember(session, userId),
  });

  return (
    <ListRow
      leading={<Avatar name={displayName} userId={userId} />}
      title={userId === session.userId ? `${displayName} (you)` : displayName}
      subtitle={member.phone}
      trailing={
        <>
          {member.role === 'owner' && <Badge label="Owner" tone="muted" />}
          {canRemove && (
            <IconButton
              icon={UserMinusIcon}
              color="muted"
              label={`Remove ${displayName}`}
              isDisabled={removal.isPending}
              onPress={removal.start}
            />
          )}
        </>
      }
    />
  );
}
