import type {UseQueryResult} from '@tanstack/react-query';
import RouteOffIcon from 'lucide-react-native/icons/route-off';
import type {PropsWithChildren} from 'react';

import {ApiError} from '@/api/ApiError';
import type {RoutePlan} from '@/api/generated';
import EmptyState from '@/components/EmptyState';
import QueryView from '@/components/QueryView';
import Text from '@/components/Text';
import {describeFeedProblem} from '@/domain/describeFeedProblem';

const ADVICE_BY_CODE: Record<string, string> = {
  no_map_data:
    'Porchlight has no roads near that place. Try a destination nearby.',
  no_road_connection:
    'Try a destination that you can reach without a ferry or a flight.',
  roads_closed: 'Try again later, or choose a destination nearby.',
  same_start_and_end: 'Go back and choose another destination.',
};

function getAdvice({code, field}: ApiError): string | undefined {
  return code === 'no_map_data' && field === 'originLat'
    ? "Porchlight has no roads near where you're starting."
    : ADVICE_BY_CODE[code];
}

function describeMissingData({sources}: RoutePlan): string {
  const problems = [
    describeFeedProblem('Weather warnings', sources.alerts),
    describeFeedProblem('Road closures', sources.closures),
  ];
  return problems.filter(Boolean).join(' ');
}

/** Shows `children` once there are routes, and otherwise why there are none. */
export default function RoutePlanView({
  query,
  children,
}: PropsWithChildren<{query: UseQueryResult<RoutePlan>}>) {
  const {error} = query;
  const advice = error instanceof ApiError && getAdvice(error);
  if (advice) {
    return (
      <EmptyState icon={RouteOffIcon} title={error.message} message={advice} />
    );
  }
  const missingData = query.data && describeMissingData(query.data);
  return (
    <>
      <QueryView query={query}>{() => children}</QueryView>
      {missingData ? <Text variant="footnote">{missingData}</Text> : null}
    </>
  );
}
