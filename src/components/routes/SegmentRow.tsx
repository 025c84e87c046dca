import CctvIcon from 'lucide-react-native/icons/cctv';
import ConstructionIcon from 'lucide-react-native/icons/construction';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import {View} from 'react-native';

import type {RoadCamera, RouteSegment} from '@/api/generated';
import Badge from '@/components/Badge';
import Banner from '@/components/Banner';
import Card from '@/components/Card';
import ListRow from '@/components/ListRow';
import Text from '@/components/Text';
import {formatTemperature} from '@/domain/formatUnits';

interface Props {
  segment: RouteSegment;
  timeLabel: string;
  onCameraPress(camera: RoadCamera): void;
}

export default function SegmentRow({segment, timeLabel, onCameraPress}: Props) {
  const {streetName, weather, temperatureC} = segment;
  return (
    <Card className="gap-2 px-3.5 py-3">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">{streetName || 'Unnamed road'}</Text>
          <Text variant="caption">
            {temperatureC === null
              ? 'No forecast'
              : `${weather}, ${formatTemperature(temperatureC)}`}
          </Text>
        </View>
        <Badge label={timeLabel} tone="muted" />
      </View>
      {segment.alerts.map(alert => (
        <Banner
          key={alert}
          tone="danger"
          icon={TriangleAlertIcon}
          message={alert}
        />
      ))}
      {segment.closures.map(closure => (
        <Banner
          key={closure}
          tone="moderate"
          icon={ConstructionIcon}
          message={closure}
        />
      ))}
      {segment.cameras.map(camera => (
        <ListRow
          key={camera.id}
          icon={CctvIcon}
          title={camera.name}
          subtitle="Road camera"
          onPress={() => onCameraPress(camera)}
        />
      ))}
    </Card>
  );
}
