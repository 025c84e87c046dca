import CloudOffIcon from 'lucide-react-native/icons/cloud-off';

import type {StormReport} from '@/api/generated';
import Banner from '@/components/Banner';
import {describeFeedProblem} from '@/domain/describeFeedProblem';

export default function FeedNotices({report}: {report: StormReport}) {
  const problems = [
    describeFeedProblem('Weather warnings', report.feeds.alerts),
    describeFeedProblem('Hurricane forecasts', report.feeds.cyclones),
  ].filter(problem => problem !== null);
  // Without any data, CalmCard already says so.
  if (problems.length === 0 || report.updatedAt === null) {
    return null;
  }
  return (
    <Banner tone="moderate" icon={CloudOffIcon} message={problems.join(' ')} />
  );
}
