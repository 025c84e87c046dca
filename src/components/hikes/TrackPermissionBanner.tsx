import PermissionBanner from '@/components/PermissionBanner';
import {usePermission} from '@/hooks/usePermission';

export default function TrackPermissionBanner() {
  return usePermission('location').isMissing ? (
    <PermissionBanner
      name="location"
      message="Location is off, so your track can't be recorded."
    />
  ) : (
    <PermissionBanner
      name="backgroundLocation"
      message="Recording can stop while Porchlight is closed."
    />
  );
}
