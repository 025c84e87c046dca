import {useAtomValue} from 'jotai';
import {ScrollView, View} from 'react-native';

import {isClockAheadAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import CameraLayerNotice from '@/components/cameras/CameraLayerNotice';
import HikeChip from '@/components/hikes/HikeChip';
import PermissionBanner from '@/components/PermissionBanner';
import CrimeHeatLegend from '@/components/score/CrimeHeatLegend';
import OwnScoreChip from '@/components/score/OwnScoreChip';
import PauseBanner from '@/components/sharing/PauseBanner';
import SosChips from '@/components/sos/SosChips';
import StaleDataBanner from '@/components/StaleDataBanner';
import StormChips from '@/components/storms/StormChips';
import {useGrants} from '@/hooks/useGrants';
import {usePermission} from '@/hooks/usePermission';

import {mapLayersAtom, viewportAtom} from '../atoms';
import {useCircleMap} from '../hooks/usePeople';

export default function MapNotices() {
  const query = useCircleMap();
  const layers = useAtomValue(mapLayersAtom);
  const viewport = useAtomValue(viewportAtom);
  const hasLocation = usePermission('location').status === 'granted';
  const isSharing = useGrants().grants.some(grant => grant.canViewNow);
  const isClockAhead = useAtomValue(isClockAheadAtom);
  return (
    <>
      <View pointerEvents="box-none" className="flex-row flex-wrap gap-2">
        <SosChips />
        <OwnScoreChip />
        <StormChips isLayerShown={layers.storms} />
        <HikeChip />
      </View>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        className="grow-0 rounded-xl"
        contentContainerClassName="gap-2">
        <PauseBanner />
        <StaleDataBanner query={query} />
        <PermissionBanner
          name="location"
          message="Location is off, so an SOS can't say where you are."
        />
        {hasLocation && isSharing && (
          <PermissionBanner
            name="backgroundLocation"
            message="Your pin can stop updating when Porchlight is closed."
          />
        )}
        {isClockAhead && (
          <Banner
            tone="moderate"
            message="Your phone's clock is ahead, so your location can't update. Set it to automatic."
          />
        )}
        {layers.cameras && viewport && (
          <CameraLayerNotice bounds={viewport.bounds} />
        )}
      </ScrollView>
      {layers.crime && <CrimeHeatLegend viewport={viewport} />}
    </>
  );
}
