import PermissionBanner from '@/components/PermissionBanner';
import PauseBanner from '@/components/sharing/PauseBanner';
import StaleDataBanner from '@/components/StaleDataBanner';

import {useCircleMap} from '../hooks/usePeople';

export default function MapNotices() {
  const query = useCircleMap();
  return (
    <>
      <PauseBanner />
      <StaleDataBanner query={query} />
      <PermissionBanner
        name="location"
        message="Location is off, so an SOS can't say where you are."
      />
    </>
  );
}
