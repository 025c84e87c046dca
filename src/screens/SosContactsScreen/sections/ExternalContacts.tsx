import {useNavigation} from '@react-navigation/native';
import PlusIcon from 'lucide-react-native/icons/plus';

import type {ExternalSosContact} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import ListRow from '@/components/ListRow';
import Section from '@/components/Section';

const MAX_CONTACT_COUNT = 5;

interface Props {
  contacts: ExternalSosContact[];
}

export default function ExternalContacts({contacts}: Props) {
  const navigation = useNavigation();
  return (
    <Section
      title="Without the app"
      description={`Up to ${MAX_CONTACT_COUNT} people. Each gets an email with a link to your live location.`}>
      {contacts.map(contact => (
        <ListRow
          key={contact.id}
          title={contact.name}
          subtitle={contact.email || 'No email, so only a text from you'}
          leading={<Avatar name={contact.name} />}
          onPress={() => navigation.navigate('ExternalSosContact', {contact})}
        />
      ))}
      {contacts.length < MAX_CONTACT_COUNT && (
        <Button
          label="Add a contact"
          icon={PlusIcon}
          variant="tinted"
          isCompact
          className="mt-2"
          onPress={() => navigation.navigate('ExternalSosContact', {})}
        />
      )}
    </Section>
  );
}
