import PhoneIcon from 'lucide-react-native/icons/phone';
import {match} from 'ts-pattern';

import type {SosEvent, SosRecipient} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import type {Tone} from '@/constants/tones';
import {formatAge} from '@/domain/formatTime';
import {isResponding} from '@/domain/sos';
import {useDialer} from '@/hooks/useDialer';
import {useNow} from '@/hooks/useNow';

interface Status {
  label: string;
  tone: Tone;
  subtitle?: string;
}

interface Props {
  event: SosEvent;
  recipient: SosRecipient;
  /** Offers a call if the recipient was not reached. */
  phone?: string;
}

export default function RecipientRow({event, recipient, phone}: Props) {
  const openDialer = useDialer();
  const {contactId, name, delivery} = recipient;
  const {subtitle, ...badgeProps} = describeStatus(event, recipient, useNow());
  const offersCall = delivery === 'unreached' && phone;
  return (
    <ListRow
      title={name}
      subtitle={offersCall ? badgeProps.label : subtitle}
      leading={<Avatar name={name} userId={contactId} />}
      trailing={
        offersCall ? (
          <Button
            label="Call"
            accessibilityLabel={`Call ${name}`}
            icon={PhoneIcon}
            isCompact
            onPress={() => openDialer(phone)}
          />
        ) : (
          <Badge {...badgeProps} />
        )
      }
    />
  );
}

function describeStatus(
  event: SosEvent,
  recipient: SosRecipient,
  nowMs: number,
): Status {
  const ack = event.acks.find(
    ({contactId}) => contactId === recipient.contactId,
  );
  if (ack && isResponding(event, ack.contactId)) {
    const subtitle = `Answered ${formatAge(ack.at, nowMs)}`;
    return {label: 'Responding', tone: 'low', subtitle};
  }
  return match(recipient.delivery)
    .returnType<Status>()
    .with('pending', () => ({label: 'Alerting', tone: 'muted'}))
    .with('unreached', () => ({label: 'Not reached', tone: 'elevated'}))
    .with('sent', () => ({
      label: 'Sent',
      tone: 'primary',
      subtitle:
        recipient.channel === 'email'
          ? 'By email, no answer yet'
          : 'No answer yet',
    }))
    .exhaustive();
}
