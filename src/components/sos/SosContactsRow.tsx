import {useNavigation} from '@react-navigation/native';
import UsersIcon from 'lucide-react-native/icons/users';

import ListRow from '@/components/ListRow';
import {formatList} from '@/domain/formatText';
import {useSosContacts} from '@/hooks/useSosContacts';

import SosContactsBanner from './SosContactsBanner';

export default function SosContactsRow() {
  const navigation = useNavigation();
  const contacts = useSosContacts()?.filter(contact => contact.isAlertable);
  if (contacts?.length === 0) {
    return <SosContactsBanner />;
  }
  return (
    <ListRow
      icon={UsersIcon}
      title="Who gets alerted"
      subtitle={contacts && formatList(contacts.map(contact => contact.name))}
      onPress={() => navigation.navigate('SosContacts')}
    />
  );
}
