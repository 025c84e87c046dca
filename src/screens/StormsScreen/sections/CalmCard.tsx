import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import CloudSunIcon from 'lucide-react-native/icons/cloud-sun';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';

import type {StormReport} from '@/api/generated';
import Card from '@/components/Card';
import ListRow, {type ListRowProps} from '@/components/ListRow';
import {hasConnectedStormFeed} from '@/domain/storms';

interface Props {
  report: StormReport;
  isCurrent: boolean;
}

/** Shown without a storm. It says "No storms" only if that was actually checked. */
export default function CalmCard({report, isCurrent}: Props) {
  return (
    <Card className="py-3">
      <ListRow tone="muted" {...describeAbsence(report, isCurrent)} />
    </Card>
  );
}

function describeAbsence(
  {feeds, origin}: StormReport,
  isCurrent: boolean,
): ListRowProps {
  if (!hasConnectedStormFeed(feeds)) {
    return {
      icon: CloudOffIcon,
      title: 'Storm alerts are not connected',
      subtitle:
        "Porchlight can't warn you of storms. Follow your local forecast.",
    };
  }
  if (!isCurrent) {
    return {
      icon: CloudOffIcon,
      title: "We can't check for every storm",
      subtitle:
        'There may be warnings that are missing here. Follow your local forecast.',
    };
  }
  if (!origin) {
    return {
      icon: MapPinOffIcon,
      title: "We don't know where to look",
      subtitle: 'Set your Home or turn on location to get storm warnings.',
    };
  }
  return {
    icon: CloudSunIcon,
    tone: 'low',
    title: 'No storms nearby',
    subtitle:
      "We'll alert you if a warning covers you, Home or anyone you can see on the map.",
  };
}
