import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';

import type {StormReport} from '@/api/generated';
import Banner from '@/components/Banner';
import {describeFeedProblem} from '@/domain/describeFeedProblem';
import {useSession} from '@/runtime/SessionProvider';

/** Says what the report could not take into account. */
export default function MissingDataNotices({report}: {report: StormReport}) {
  const {userId} = useSession();
  // Without any data, CalmCard already says so.
  if (report.updatedAt === null) {
    return null;
  }
  const problems = [
    describeFeedProblem('Weather warnings', report.feeds.alerts),
    describeFeedProblem('Hurricane forecasts', report.feeds.cyclones),
  ].filter(problem => problem !== null);
  return (
    <>
      {problems.length > 0 && (
        <Banner
          tone="moderate"
          icon={CloudOffIcon}
          message={problems.join(' ')}
        />
      )}
      {report.home && report.unknownMemberIds.includes(userId) && (
        <Banner
          tone="muted"
          icon={MapPinOffIcon}
          message="Your location is paused or out of date, so you may miss warnings away from Home."
        />
      )}
    </>
  );
}
