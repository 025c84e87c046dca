import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type {ScoreResult} from '@/api/generated';
import Banner from '@/components/Banner';
import {describeCrimeSource, findSevereWarning} from '@/domain/scoreText';
import {useNow} from '@/hooks/useNow';

/** What must be read before the score: how to respond to a warning, and that the data is old. */
export default function ScoreBanners({result}: {result: ScoreResult}) {
  const nowMs = useNow();
  const source = describeCrimeSource(result, nowMs);
  const [firstAdvice] = result.adviceItems;
  return (
    <>
      {findSevereWarning(result, nowMs) && firstAdvice && (
        <Banner
          tone="danger"
          icon={TriangleAlertIcon}
          message={firstAdvice.detail}
        />
      )}
      {source?.isOutdated && (
        <Banner
          tone="moderate"
          icon={CalendarClockIcon}
          message={`This may be out of date. ${source.text}.`}
        />
      )}
    </>
  );
}
