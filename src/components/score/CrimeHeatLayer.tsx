import {useQuery} from '@tanstack/react-query';
import {memo} from 'react';

import type {CrimeHeatCell} from '@/api/generated';
import {createCrimeHeatQuery} from '@/api/score';
import {HEAT_COLORS} from '@/constants/theme';
import {decodePolyline} from '@/domain/polyline';
import {useSession} from '@/runtime/SessionProvider';
import type {MapViewport} from '@/services/map';
import {useServices} from '@/services/ServicesProvider';

function HeatCell({polyline, level}: CrimeHeatCell) {
  const {Polygon} = useServices().map;
  return (
    <Polygon
      points={decodePolyline(polyline)}
      fillColor={HEAT_COLORS[level - 1] ?? HEAT_COLORS[0]}
    />
  );
}

const MemoizedHeatCell = memo(HeatCell);

interface Props {
  viewport: MapViewport | null;
}

/** Belongs inside a MapView. After a pan, only the cells that enter the view are drawn. */
export default function CrimeHeatLayer({viewport}: Props) {
  const {data} = useQuery(createCrimeHeatQuery(useSession(), viewport?.bounds));
  return data?.cells.map(cell => (
    <MemoizedHeatCell key={cell.polyline} {...cell} />
  ));
}
