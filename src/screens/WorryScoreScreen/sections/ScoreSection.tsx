import {useQuery} from '@tanstack/react-query';

import type {Coordinate, ScoreResult} from '@/api/generated';
import {createScoreQuery} from '@/api/score';
import QueryView from '@/components/QueryView';
import AdviceSection from '@/components/score/AdviceSection';
import CrimeSourceNote from '@/components/score/CrimeSourceNote';
import ScoreBanners from '@/components/score/ScoreBanners';
import ScoreSummary from '@/components/score/ScoreSummary';
import TimeChips from '@/components/score/TimeChips';
import {useFutureTime} from '@/hooks/useFutureTime';
import {useOwnScore} from '@/hooks/useOwnScore';
import {useSession} from '@/runtime/SessionProvider';

import FactorsCard from '../components/FactorsCard';
import PlaceActions from '../components/PlaceActions';

interface Props {
  point: Coordinate;
  name: string | undefined;
  isOwnPosition: boolean;
}

export default function ScoreSection({point, name, isOwnPosition}: Props) {
  const [time, setTime] = useFutureTime();
  const pointQuery = useQuery(createScoreQuery(useSession(), point, time));
  const {query: ownQuery, score: ownScore} = useOwnScore();
  // The score that the user tapped is already cached, so it opens at once and while offline.
  const canShowOwnScore = isOwnPosition && !time && ownScore.status === 'ready';
  const query = canShowOwnScore && !pointQuery.data ? ownQuery : pointQuery;
  const timeChips = <TimeChips value={time} onChange={setTime} />;
  const fallbackName = isOwnPosition ? 'Around you' : 'Dropped pin';
  const placeName = name ?? query.data?.placeName ?? fallbackName;
  return (
    <>
      {time && query.isLoadingError && timeChips}
      <QueryView<ScoreResult | null> query={query}>
        {result =>
          result && (
            <>
              <ScoreSummary result={result} caption={placeName} />
              <ScoreBanners result={result} />
              {timeChips}
              <FactorsCard result={result} />
              <AdviceSection items={result.adviceItems} />
              <CrimeSourceNote result={result} />
              <PlaceActions
                place={{name: placeName, lat: point.lat, lng: point.lng}}
                isOwnPosition={isOwnPosition}
              />
            </>
          )
        }
      </QueryView>
    </>
  );
}
