import {useAtomValue, useSetAtom} from 'jotai';

import CameraLayer from '@/components/cameras/CameraLayer';
import CrimeHeatLayer from '@/components/score/CrimeHeatLayer';
import StormLayer from '@/components/storms/StormLayer';

import {mapLayersAtom, selectionAtom, viewportAtom} from '../atoms';

export default function MapLayers() {
  const layers = useAtomValue(mapLayersAtom);
  const viewport = useAtomValue(viewportAtom);
  const setSelection = useSetAtom(selectionAtom);
  return (
    <>
      {layers.crime && <CrimeHeatLayer viewport={viewport} />}
      {layers.storms && <StormLayer />}
      {layers.cameras && viewport && (
        <CameraLayer
          bounds={viewport.bounds}
          onSelect={camera => setSelection({kind: 'camera', camera})}
        />
      )}
    </>
  );
}
