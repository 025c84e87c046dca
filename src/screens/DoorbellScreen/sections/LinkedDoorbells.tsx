import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import PlusIcon from 'lucide-react-native/icons/plus';
import UnplugIcon from 'lucide-react-native/icons/unplug';

import {createAlertSettingsQuery} from '@/api/alertSettings';
import type {DoorbellStatus} from '@/api/generated';
import AlertToggle from '@/components/alerts/AlertToggle';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import ListRow from '@/components/ListRow';
import PermissionBanner from '@/components/PermissionBanner';
import {useSession} from '@/runtime/SessionProvider';

import DoorbellRow from '../components/DoorbellRow';

export default function LinkedDoorbells({
  isConnected,
  doorbells,
}: DoorbellStatus) {
  const session = useSession();
  const {navigate} = useNavigation();
  const settings = useQuery(createAlertSettingsQuery(session)).data;
  const canLink =
    isConnected && !doorbells.some(({ownerId}) => ownerId === session.userId);
  return (
    <>
      {isConnected ? (
        <PermissionBanner
          name="notifications"
          message="Allow notifications to hear about each ring."
        />
      ) : (
        <Banner
          tone="moderate"
          icon={UnplugIcon}
          message="The doorbell service is not connected, so new rings won't arrive."
        />
      )}
      <Card className="py-1">
        {doorbells.map(doorbell => (
          <DoorbellRow key={doorbell.ownerId} {...doorbell} />
        ))}
        {canLink && (
          <ListRow
            icon={PlusIcon}
            title="Link another doorbell"
            onPress={() => navigate('LinkDoorbell')}
          />
        )}
        {settings && (
          <AlertToggle
            settings={settings}
            topic={{kind: 'doorbell_ring'}}
            icon={BellRingIcon}
            title="Tell me when it rings"
          />
        )}
      </Card>
    </>
  );
}
