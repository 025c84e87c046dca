import {useAtomValue} from 'jotai';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import ConstructionIcon from 'lucide-react-native/icons/construction';
import LocateOffIcon from 'lucide-react-native/icons/locate-off';

import type {RouteSegment} from '@/api/generated';
import {isOnlineAtom} from '@/atoms/device';
import {latestFixAtom} from '@/atoms/location';
import {canReplanAtom} from '@/atoms/trip';
import Banner from '@/components/Banner';
import PermissionBanner from '@/components/PermissionBanner';
import {MAX_GUIDANCE_ACCURACY_M} from '@/domain/routeProgress';
import {useNow} from '@/hooks/useNow';
import {usePermission} from '@/hooks/usePermission';

import PausedTripBanner from '../components/PausedTripBanner';

const FIX_TIMEOUT_MS = 15_000;

/** The condition that most limits guidance now, or else the road work ahead. */
export default function DriveNotice({segments}: {segments: RouteSegment[]}) {
  const permission = usePermission('location');
  const fix = useAtomValue(latestFixAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const canReplan = useAtomValue(canReplanAtom);
  const nowMs = useNow(5000);
  const workSegment = segments.find(segment => segment.closures.length > 0);

  if (permission.isMissing) {
    return (
      <PermissionBanner
        name="location"
        message="Allow location to get turn-by-turn directions."
      />
    );
  }
  if (
    !fix ||
    fix.accuracyM > MAX_GUIDANCE_ACCURACY_M ||
    nowMs - fix.timestampMs > FIX_TIMEOUT_MS
  ) {
    return (
      <Banner
        tone="moderate"
        icon={LocateOffIcon}
        message="Searching for GPS…"
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        tone="moderate"
        icon={CloudOffIcon}
        message="You're offline. Keeping this route."
      />
    );
  }
  if (!canReplan) {
    return <PausedTripBanner />;
  }
  return workSegment ? (
    <Banner
      tone="moderate"
      icon={ConstructionIcon}
      message={
        workSegment.streetName
          ? `Road work near ${workSegment.streetName}`
          : 'Road work on this route'
      }
    />
  ) : null;
}
