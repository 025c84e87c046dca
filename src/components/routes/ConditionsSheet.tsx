import {useState} from 'react';

import type {RoadCamera, Route, RouteSources} from '@/api/generated';
import Button from '@/components/Button';
import CameraDetails from '@/components/cameras/CameraDetails';
import Text from '@/components/Text';
import {describeFeedProblem} from '@/domain/describeFeedProblem';
import {formatAge, formatTime, type Instant} from '@/domain/formatTime';
import {computeElapsedS, listRemainingSegments} from '@/domain/routeProgress';
import {useNow} from '@/hooks/useNow';
import Sheet from '@/modals/Sheet';

import SegmentRow from './SegmentRow';

interface Props {
  route: Route;
  sources: RouteSources;
  plannedAt: Instant;
  traveledM?: number;
  /** Defaults to now. */
  departAt?: string;
  onClose(): void;
}

/** The weather, alerts, closures and cameras of each part of a route that lies ahead. */
export default function ConditionsSheet({
  route,
  sources,
  plannedAt,
  traveledM = 0,
  departAt,
  onClose,
}: Props) {
  const [camera, setCamera] = useState<RoadCamera | null>(null);
  const nowMs = useNow();
  const startMs = departAt ? Date.parse(departAt) : nowMs;
  const elapsedS = computeElapsedS(route, traveledM);
  const notes = [
    `Checked ${formatAge(plannedAt, nowMs)}. Times assume typical traffic.`,
    describeFeedProblem('Forecasts', sources.weather),
    describeFeedProblem('Weather warnings', sources.alerts),
    describeFeedProblem('Road closures', sources.closures),
    describeFeedProblem('Road cameras', sources.cameras),
  ];

  if (camera) {
    return (
      <Sheet title={camera.name} onClose={onClose}>
        <CameraDetails camera={camera} onNavigate={onClose} />
        <Button
          label="Back to the route"
          variant="secondary"
          onPress={() => setCamera(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title="Along the way" onClose={onClose}>
      {listRemainingSegments(route, traveledM).map((segment, index) => (
        <SegmentRow
          key={segment.startM}
          segment={segment}
          timeLabel={
            index === 0 && !departAt
              ? 'Now'
              : formatTime(startMs + (segment.startS - elapsedS) * 1000)
          }
          onCameraPress={setCamera}
        />
      ))}
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </Sheet>
  );
}
