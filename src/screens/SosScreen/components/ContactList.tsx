import type {SosEvent} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';
import RecipientRow from '@/components/sos/RecipientRow';
import {useSosContacts} from '@/hooks/useSosContacts';

/** Until the server has confirmed an `event`, it lists the cached contacts. */
export default function ContactList({event}: {event: SosEvent | null}) {
  const contacts = useSosContacts() ?? [];
  const rows = event
    ? event.recipients.map(recipient => (
        <RecipientRow
          key={recipient.contactId}
          event={event}
          recipient={recipient}
          phone={contacts.find(({id}) => id === recipient.contactId)?.phone}
        />
      ))
    : contacts.map(({id, name}) => (
        <ListRow
          key={id}
          title={name}
          leading={<Avatar name={name} userId={id} />}
          trailing={<Badge label="Not sent yet" tone="elevated" />}
        />
      ));
  return rows.length > 0 && <Section title="Your contacts">{rows}</Section>;
}
