import {useQuery} from '@tanstack/react-query';
import CctvIcon from 'lucide-react-native/icons/cctv';

import type {RoadCameraList} from '@/api/generated';
import {createCamerasQuery} from '@/api/routes';
import Banner from '@/components/Banner';
import {describeFeedProblem} from '@/domain/describeFeedProblem';
import {useSession} from '@/runtime/SessionProvider';
import type {MapBounds} from '@/services/map';

function describeCameras({cameras, source}: RoadCameraList): string | null {
  return (
    describeFeedProblem('Road cameras', source) ??
    (cameras.length === 0 ? 'No road cameras in this area.' : null)
  );
}

/** Explains an empty or outdated camera layer. */
export default function CameraLayerNotice({bounds}: {bounds: MapBounds}) {
  const {data, isError, refetch} = useQuery(
    createCamerasQuery(useSession(), bounds),
  );
  const message = isError
    ? "Road cameras didn't load."
    : data && describeCameras(data);
  return message ? (
    <Banner
      icon={CctvIcon}
      message={message}
      action={isError ? {label: 'Retry', onPress: refetch} : undefined}
    />
  ) : null;
}
