import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {latestFixAtom} from '@/atoms/location';
import {unreachedNoticeAtom} from '@/atoms/sos';
import PermissionBanner from '@/components/PermissionBanner';
import EmergencyCallButton from '@/components/sos/EmergencyCallButton';
import EmergencyScreen from '@/components/sos/EmergencyScreen';
import SosMap from '@/components/sos/SosMap';
import {formatTimer} from '@/domain/formatTime';
import {formatOwnSosTitle, type OwnSos} from '@/domain/sos';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useNow} from '@/hooks/useNow';

import ContactList from '../components/ContactList';
import DeliveryProblem from '../components/DeliveryProblem';
import StopButton from '../components/StopButton';
import {useSharingStatus} from '../hooks/useSharingStatus';

export default function ActiveSos({ownSos}: {ownSos: OwnSos}) {
  const user = useCurrentUser();
  const fix = useAtomValue(latestFixAtom);
  const unreachedNotice = useAtomValue(unreachedNoticeAtom);
  const now = useNow(1000);
  const elapsedS = (now - Date.parse(ownSos.startedAt)) / 1000;
  const sharingStatus = useSharingStatus(ownSos);
  return (
    <EmergencyScreen
      title={formatOwnSosTitle(ownSos)}
      subtitle={`${sharingStatus} · ${formatTimer(elapsedS)}`}
      footer={
        <>
          <EmergencyCallButton />
          <StopButton wasSent={ownSos.event !== null} />
        </>
      }>
      <DeliveryProblem ownSos={ownSos} nowMs={now} />
      {/* On a small phone, the map would push the contacts' call buttons out of view. */}
      {fix && !unreachedNotice && (
        <SosMap userId={user.id} name={user.displayName} position={fix} />
      )}
      <View className="gap-4 p-5">
        <PermissionBanner
          name="location"
          message="Your contacts can't see where you are."
        />
        <ContactList event={ownSos.event} />
      </View>
    </EmergencyScreen>
  );
}
