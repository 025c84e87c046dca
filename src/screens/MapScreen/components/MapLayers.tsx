import {useAtomValue} from 'jotai';

import CrimeHeatLayer from '@/components/score/CrimeHeatLayer';

import {mapLayersAtom, viewportAtom} from '../atoms';

export default function MapLayers() {
  const layers = useAtomValue(mapLayersAtom);
  const viewport = useAtomValue(viewportAtom);
  return <>{layers.crime && <CrimeHeatLayer viewport={viewport} />}</>;
}
