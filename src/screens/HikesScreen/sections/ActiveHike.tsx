import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import SirenIcon from 'lucide-react-native/icons/siren';

import type {HikeRecording} from '@/atoms/hike';
import {ownSosAtom} from '@/atoms/sos';
import {finishHike, setReturnTime} from '@/background/hikes/hikeActions';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import Screen from '@/components/Screen';
import type {PendingCheckIn} from '@/domain/checkIn';
import {formatDuration} from '@/domain/formatTime';
import {getHikeTitle} from '@/domain/hike/getHikeTitle';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useSession} from '@/runtime/SessionProvider';

import LiveTrack from '../components/LiveTrack';
import RecordingBanners from '../components/RecordingBanners';
import ReturnTime from '../components/ReturnTime';

const ADDED_RETURN_TIMEOUT_S = 2 * 3600;

interface Props {
  /** Null if the hike started on another device, or before a new sign-in. */
  recording: HikeRecording | null;
  checkIn: PendingCheckIn | null;
}

export default function ActiveHike({recording, checkIn}: Props) {
  const navigation = useNavigation();
  const session = useSession();
  const confirm = useConfirm();
  const isAlertOpen = useAtomValue(ownSosAtom)?.event?.cause === 'hike';

  async function confirmFinish() {
    const isConfirmed = await confirm({
      title: 'Finish this hike?',
      message:
        checkIn || isAlertOpen
          ? 'This checks you in as safe. Finish only once you are back.'
          : 'Recording stops and your track is saved.',
      confirmLabel: "I'm back",
      cancelLabel: 'Keep hiking',
    });
    if (isConfirmed) {
      finishHike(session);
    }
  }

  return (
    <Screen
      title={
        recording ? getHikeTitle(recording.name, recording.startedAtMs) : 'Hike'
      }
      contentClassName="gap-3 pb-2"
      footer={<Button label="Finish hike" onPress={confirmFinish} />}>
      {isAlertOpen && (
        <Banner
          tone="danger"
          icon={SirenIcon}
          message="You're overdue, so an SOS is open. Finish the hike if you're safe."
          action={{label: 'View', onPress: () => navigation.navigate('Sos')}}
        />
      )}
      {checkIn && <ReturnTime checkIn={checkIn} />}
      {recording && !checkIn && !isAlertOpen && (
        <Banner
          tone="muted"
          message="No return time. No one is alerted if you're late."
          action={{
            label: `Set for ${formatDuration(ADDED_RETURN_TIMEOUT_S)}`,
            onPress: () =>
              setReturnTime(session, recording, ADDED_RETURN_TIMEOUT_S),
          }}
        />
      )}
      {recording ? (
        <>
          <RecordingBanners />
          <LiveTrack recording={recording} />
        </>
      ) : (
        <Banner message="This phone isn't recording the track, but the return time still counts." />
      )}
    </Screen>
  );
}
