import {useAtomValue, useSetAtom} from 'jotai';

import CameraLayer from '@/components/cameras/CameraLayer';
import PlaceLayer from '@/components/map/PlaceLayer';
import CrimeHeatLayer from '@/components/score/CrimeHeatLayer';
import StormLayer from '@/components/storms/StormLayer';
import {toNamedPlace} from '@/domain/places';

import {
  mapLayersAtom,
  selectionAtom,
  viewportAtom,
  zoomLevelAtom,
} from '../atoms';

// Further out, a town's Spots would overlap each other.
const MIN_PLACE_ZOOM = 12;

export default function MapLayers() {
  const layers = useAtomValue(mapLayersAtom);
  const viewport = useAtomValue(viewportAtom);
  const zoomLevel = useAtomValue(zoomLevelAtom);
  const setSelection = useSetAtom(selectionAtom);
  return (
    <>
      {layers.crime && <CrimeHeatLayer viewport={viewport} />}
      {layers.storms && <StormLayer />}
      {zoomLevel >= MIN_PLACE_ZOOM && (
        <PlaceLayer
          onSelect={place =>
            setSelection({kind: 'place', place: toNamedPlace(place)})
          }
        />
      )}
      {layers.cameras && viewport && (
        <CameraLayer
          bounds={viewport.bounds}
          onSelect={camera => setSelection({kind: 'camera', camera})}
        />
      )}
    </>
  );
}
