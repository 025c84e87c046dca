import {useQuery} from '@tanstack/react-query';

import type {RoadCamera} from '@/api/generated';
import {createCamerasQuery} from '@/api/routes';
import {useSession} from '@/runtime/SessionProvider';
import type {MapBounds} from '@/services/map';

import CameraMarkers from './CameraMarkers';

interface Props {
  bounds: MapBounds;
  onSelect(camera: RoadCamera): void;
}

/** The road cameras within `bounds`. Render it inside a MapView. */
export default function CameraLayer({bounds, onSelect}: Props) {
  const {data} = useQuery(createCamerasQuery(useSession(), bounds));
  return <CameraMarkers cameras={data?.cameras ?? []} onSelect={onSelect} />;
}
