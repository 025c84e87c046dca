import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';

import {createSosContactsQuery} from '@/api/sos';
import {isAccelerometerMissingAtom} from '@/atoms/sos';
import Banner from '@/components/Banner';
import PermissionBanner from '@/components/PermissionBanner';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

import ExternalContacts from './sections/ExternalContacts';
import MemberContacts from './sections/MemberContacts';

export default function SosContactsScreen() {
  const query = useQuery(createSosContactsQuery(useSession()));
  const isAccelerometerMissing = useAtomValue(isAccelerometerMissingAtom);
  return (
    <Screen title="SOS contacts">
      <Text className="text-muted">
        They're alerted if you send an SOS, don't answer after a crash or miss a
        check-in. They then see where you are until you stop it, even if your
        sharing is paused.
      </Text>
      <PermissionBanner
        name="notifications"
        message="Notifications are off, so you could miss someone's SOS."
      />
      {isAccelerometerMissing && (
        <Banner
          tone="moderate"
          message="This phone's motion sensor isn't available, so it can't detect a crash."
        />
      )}
      <QueryView query={query}>
        {({contactIds, externalContacts}) => (
          <>
            <MemberContacts contactIds={contactIds} />
            <ExternalContacts contacts={externalContacts} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
