import {useNavigation} from '@react-navigation/native';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';

import Card from '@/components/Card';
import Icon from '@/components/Icon';
import ListRow from '@/components/ListRow';
import PermissionBanner from '@/components/PermissionBanner';
import ScoreBanners from '@/components/score/ScoreBanners';
import ScoreRing from '@/components/score/ScoreRing';
import ScoreSummary from '@/components/score/ScoreSummary';
import StaleDataBanner from '@/components/StaleDataBanner';
import Touchable from '@/components/Touchable';
import {useOwnScore} from '@/hooks/useOwnScore';

const EXPLANATIONS = {
  loading: 'Checking around you…',
  paused: 'Not checked while your location is paused',
  noLocation: "We can't tell where you are",
  unavailable: "Can't check right now",
};

export default function OwnScoreCard() {
  const navigation = useNavigation();
  const {query, score} = useOwnScore();
  const openScore = () => navigation.navigate('WorryScore');

  if (score.status !== 'ready') {
    return (
      <>
        <PermissionBanner
          name="location"
          message="Allow location to see the score around you."
        />
        <Card className="py-2">
          <ListRow
            leading={<ScoreRing isCompact score={null} tone="muted" />}
            title="Worry Score"
            subtitle={EXPLANATIONS[score.status]}
            onPress={openScore}
          />
        </Card>
      </>
    );
  }
  return (
    <>
      <StaleDataBanner query={query} />
      <Touchable onPress={openScore}>
        <Card className="flex-row items-center gap-2">
          <ScoreSummary
            isCompact
            result={score.result}
            caption="Worry Score around you"
          />
          <Icon icon={ChevronRightIcon} color="muted" />
        </Card>
      </Touchable>
      <ScoreBanners result={score.result} />
    </>
  );
}
