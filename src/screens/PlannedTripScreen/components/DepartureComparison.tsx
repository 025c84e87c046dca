import {keepPreviousData, useQuery} from '@tanstack/react-query';
import dayjs from 'dayjs';
import {useAtom} from 'jotai';
import RouteOffIcon from 'lucide-react-native/icons/route-off';
import {View} from 'react-native';

import {ApiError} from '@/api/ApiError';
import type {DepartureComparisonRequest} from '@/api/generated';
import {createDeparturesQuery} from '@/api/plannedTrips';
import {preferredRouteKindAtom} from '@/atoms/trip';
import Banner from '@/components/Banner';
import QueryView from '@/components/QueryView';
import RouteOptionCard from '@/components/routes/RouteOptionCard';
import SegmentedControl from '@/components/SegmentedControl';
import {
  formatDayAndTime,
  formatDuration,
  formatTime,
} from '@/domain/formatTime';
import {ROUTE_LABELS} from '@/domain/routes';
import {useSession} from '@/runtime/SessionProvider';

interface Props {
  request: DepartureComparisonRequest;
  selectedTime: Date;
  onSelect(time: Date): void;
}

export default function DepartureComparison({
  request,
  selectedTime,
  onSelect,
}: Props) {
  const [kind, setKind] = useAtom(preferredRouteKindAtom);
  const query = useQuery({
    ...createDeparturesQuery(useSession(), request),
    placeholderData: keepPreviousData,
  });
  if (query.error instanceof ApiError && !query.error.isRetryable) {
    return (
      <Banner
        tone="moderate"
        icon={RouteOffIcon}
        message={query.error.message}
      />
    );
  }
  return (
    <View className="mt-2 gap-3">
      <SegmentedControl labels={ROUTE_LABELS} value={kind} onChange={setKind} />
      <QueryView query={query}>
        {({departures}) => (
          <View
            role="radiogroup"
            aria-label="Departure times"
            className="gap-2">
            {departures.map(({departAt, routes}) => {
              const time = dayjs(departAt);
              const route = routes.find(candidate => candidate.kind === kind);
              return (
                <RouteOptionCard
                  key={departAt}
                  title={
                    time.isSame(request.departAt, 'day')
                      ? formatTime(departAt)
                      : formatDayAndTime(departAt)
                  }
                  subtitle={
                    route
                      ? describeDrive(departAt, route.etaS)
                      : 'Roads are closed at this time'
                  }
                  safetyScore={route?.safetyScore}
                  isSelected={time.isSame(selectedTime)}
                  isDisabled={!route}
                  onPress={() => onSelect(time.toDate())}
                />
              );
            })}
          </View>
        )}
      </QueryView>
    </View>
  );
}

function describeDrive(departAt: string, etaS: number): string {
  const arrivalTime = dayjs(departAt).add(Math.round(etaS / 60), 'minute');
  return `${formatDuration(etaS)} · arrive ${formatTime(arrivalTime.toDate())}`;
}
