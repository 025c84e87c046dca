import {useQuery} from '@tanstack/react-query';

import type {Coordinate} from '@/api/generated';
import {createScoreQuery} from '@/api/score';
import QueryView from '@/components/QueryView';
import AdviceSection from '@/components/score/AdviceSection';
import CrimeSourceNote from '@/components/score/CrimeSourceNote';
import ScoreBanners from '@/components/score/ScoreBanners';
import ScoreSummary from '@/components/score/ScoreSummary';
import TimeChips from '@/components/score/TimeChips';
import {useFutureTime} from '@/hooks/useFutureTime';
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
  const query = useQuery(createScoreQuery(useSession(), point, time));
  const fallbackName = isOwnPosition ? 'Around you' : 'Dropped pin';
  const placeName = name ?? query.data?.placeName ?? fallbackName;
  return (
    <QueryView query={query}>
      {result => (
        <>
          <ScoreSummary result={result} caption={placeName} />
          <ScoreBanners result={result} />
          <TimeChips value={time} onChange={setTime} />
          <FactorsCard result={result} />
          <AdviceSection items={result.adviceItems} />
          <CrimeSourceNote result={result} />
          <PlaceActions
            place={{name: placeName, lat: point.lat, lng: point.lng}}
            isOwnPosition={isOwnPosition}
          />
        </>
      )}
    </QueryView>
  );
}
