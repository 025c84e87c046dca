import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import HouseIcon from 'lucide-react-native/icons/house';

import {linkDoorbell} from '@/api/doorbell';
import EmptyState from '@/components/EmptyState';
import ErrorBanner from '@/components/ErrorBanner';
import LinkScreen from '@/components/integrations/LinkScreen';
import Screen from '@/components/Screen';
import {getHome} from '@/domain/geo';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useHomePicker} from '@/hooks/useHomePicker';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

const TITLE = 'Link a doorbell';

export default function LinkDoorbellScreen({
  navigation,
}: StackScreenProps<'LinkDoorbell'>) {
  const session = useSession();
  const home = getHome(useCurrentUser());
  const homePicker = useHomePicker();

  if (!home) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={HouseIcon}
          title="Where is your doorbell?"
          message="Set your Home first, so that each ring can tell who is there."
          action={{label: 'Set Home', onPress: homePicker.mutate}}
        />
        <ErrorBanner error={homePicker.error} />
      </Screen>
    );
  }
  return (
    <LinkScreen
      title={TITLE}
      icon={BellRingIcon}
      headline="Who can get the door?"
      message="Each ring tells your circle who is home and who is nearly home."
      benefits={[
        'Shows only people who share with you',
        'No video or sound reaches Porchlight',
        'Free on every plan',
      ]}
      codeHint="Find it in the settings of your doorbell's own app."
      submitLabel="Link doorbell"
      onLink={async pairingCode => {
        await linkDoorbell(session, pairingCode);
        navigation.goBack();
      }}
    />
  );
}
