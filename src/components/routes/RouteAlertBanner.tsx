import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type {RouteSegment} from '@/api/generated';
import Banner from '@/components/Banner';
import {formatList} from '@/domain/formatText';

/** Names the weather alerts on `segments`, if any. */
export default function RouteAlertBanner({
  segments,
}: {
  segments: RouteSegment[];
}) {
  const alerts = [...new Set(segments.flatMap(segment => segment.alerts))];
  return alerts.length > 0 ? (
    <Banner
      tone="danger"
      icon={TriangleAlertIcon}
      message={`${formatList(alerts)} on this route`}
    />
  ) : null;
}
