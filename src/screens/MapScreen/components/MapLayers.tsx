import {useAtomValue} from 'jotai';

import CrimeHeatLayer from '@/components/score/CrimeHeatLayer';
import StormLayer from '@/components/storms/StormLayer';

import {mapLayersAtom, viewportAtom} from '../atoms';

export default function MapLayers() {
  const layers = useAtomValue(mapLayersAtom);
  const viewport = useAtomValue(viewportAtom);
  return (
    <>
      {layers.crime && <CrimeHeatLayer viewport={viewport} />}
      {layers.storms && <StormLayer />}
    </>
  );
}
