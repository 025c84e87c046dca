import {useNavigation} from '@react-navigation/native';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import Banner from '@/components/Banner';
import {useSosContacts} from '@/hooks/useSosContacts';

/** Renders nothing unless an SOS would reach no one. */
export default function SosContactsBanner() {
  const navigation = useNavigation();
  const contacts = useSosContacts();
  if (!contacts || contacts.some(contact => contact.isAlertable)) {
    return null;
  }
  return (
    <Banner
      tone="moderate"
      icon={TriangleAlertIcon}
      message="No one would get your SOS yet."
      action={{
        label: 'Add contacts',
        onPress: () => navigation.navigate('SosContacts'),
      }}
    />
  );
}
