import KeyRoundIcon from 'lucide-react-native/icons/key-round';
import MailIcon from 'lucide-react-native/icons/mail';
import TrashIcon from 'lucide-react-native/icons/trash';
import {View} from 'react-native';

import ListRow from '@/components/ListRow';
import Screen from '@/components/Screen';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import type {StackScreenProps} from '@/navigation/types';

import ConfirmEmailCard from './components/ConfirmEmailCard';

export default function AccountScreen({
  navigation,
}: StackScreenProps<'Account'>) {
  const {email, isEmailConfirmed} = useCurrentUser();
  return (
    <Screen title="Account">
      {!isEmailConfirmed && <ConfirmEmailCard email={email} />}
      <View>
        <ListRow icon={MailIcon} title="Email" subtitle={email} />
        <ListRow
          icon={KeyRoundIcon}
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={TrashIcon}
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </Screen>
  );
}
