import type {SosEvent, SosRecipient} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import ListRow from '@/components/ListRow';
import {formatAge} from '@/domain/formatTime';
import {isResponding} from '@/domain/sos';
import {useNow} from '@/hooks/useNow';

const UNANSWERED_STATUSES = {
  push: {subtitle: 'No answer yet', label: 'Alerted', tone: 'primary'},
  email: {
    subtitle: 'Live link sent by email',
    label: 'Alerted',
    tone: 'primary',
  },
  none: {subtitle: 'Call or text them', label: 'Not alerted', tone: 'elevated'},
} as const;

interface Props {
  event: SosEvent;
  recipient: SosRecipient;
}

export default function RecipientRow({event, recipient}: Props) {
  const now = useNow();
  const {contactId, name, channel} = recipient;
  const ack = event.acks.find(other => other.contactId === contactId);
  const {subtitle, ...badgeProps} =
    ack && isResponding(event, contactId)
      ? ({
          subtitle: `Answered ${formatAge(ack.at, now)}`,
          label: 'Responding',
          tone: 'low',
        } as const)
      : UNANSWERED_STATUSES[channel];
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<Avatar name={name} userId={contactId} />}
      trailing={<Badge {...badgeProps} />}
    />
  );
}
