import {useNavigation} from '@react-navigation/native';

import Badge from '@/components/Badge';
import MapChip from '@/components/map/MapChip';
import {NO_CRIME_DATA_TEXT} from '@/domain/scoreText';
import {useOwnScore} from '@/hooks/useOwnScore';

import {getScoreTone} from './getScoreTone';

const LABELS = {
  ready: 'Around you',
  loading: 'Around you',
  paused: 'Score paused',
  noLocation: 'No location yet',
  unavailable: 'Score unavailable',
};

export default function OwnScoreChip() {
  const navigation = useNavigation();
  const {score} = useOwnScore();
  const result = score.status === 'ready' ? score.result : undefined;
  const label =
    result?.score === null ? NO_CRIME_DATA_TEXT : LABELS[score.status];
  return (
    <MapChip
      label={label}
      accessibilityLabel={`Worry Score ${result?.score ?? 'unknown'}. ${label}`}
      leading={
        <Badge
          label={String(result?.score ?? '?')}
          tone={result ? getScoreTone(result, Date.now()) : 'muted'}
        />
      }
      onPress={() => navigation.navigate('WorryScore')}
    />
  );
}
