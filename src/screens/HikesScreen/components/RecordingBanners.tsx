import {useAtomValue} from 'jotai';
import LocateOffIcon from 'lucide-react-native/icons/locate-off';

import {latestFixAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import TrackPermissionBanner from '@/components/hikes/TrackPermissionBanner';
import {isUsableFix} from '@/domain/hike/track';
import {useNow} from '@/hooks/useNow';
import {usePermission} from '@/hooks/usePermission';

export default function RecordingBanners() {
  const hasSignal = isUsableFix(useAtomValue(latestFixAtom), useNow(5000));
  const permission = usePermission('location');
  return (
    <>
      <TrackPermissionBanner />
      {!hasSignal && !permission.isMissing && (
        <Banner
          tone="moderate"
          icon={LocateOffIcon}
          message="Waiting for GPS. The track continues once it's back."
        />
      )}
    </>
  );
}
