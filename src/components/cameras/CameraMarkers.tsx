import CctvIcon from 'lucide-react-native/icons/cctv';

import type {RoadCamera} from '@/api/generated';
import IconMarker from '@/components/map/IconMarker';
import {LIGHT_COLORS} from '@/constants/theme';

interface Props {
  cameras: RoadCamera[];
  onSelect(camera: RoadCamera): void;
}

export default function CameraMarkers({cameras, onSelect}: Props) {
  return cameras.map(camera => (
    <IconMarker
      key={camera.id}
      icon={CctvIcon}
      size={34}
      backgroundColor={LIGHT_COLORS.muted}
      position={camera}
      accessibilityLabel={`Road camera: ${camera.name}`}
      onPress={() => onSelect(camera)}
    />
  ));
}
