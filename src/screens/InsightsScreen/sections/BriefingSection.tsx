import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'lucide-react-native/icons/clock';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import type {Insights} from '@/api/generated';
import ListRow from '@/components/ListRow';
import CrimeSourceNote from '@/components/score/CrimeSourceNote';
import ResultBadge from '@/components/score/ResultBadge';
import Section from '@/components/Section';
import {formatDayAndTime} from '@/domain/formatTime';
import {describeAlertFactor} from '@/domain/scoreText';
import {useNow} from '@/hooks/useNow';

export default function BriefingSection({
  briefing,
}: Pick<Insights, 'briefing'>) {
  const navigation = useNavigation();
  const now = useNow();
  const scoredVisit = briefing.find(({score}) => score.score !== null);
  return (
    <Section
      title="Daily briefing"
      description={
        briefing.length > 0
          ? "Where you're likely to go, scored for when you usually arrive."
          : 'None of your usual arrivals is expected in the next 24 hours.'
      }>
      {briefing.map(({name, usualAt, score}) => {
        const hasAlert = score.alerts.length > 0;
        const place = {name, lat: score.lat, lng: score.lng};
        return (
          <ListRow
            key={`${usualAt} ${name}`}
            icon={hasAlert ? TriangleAlertIcon : ClockIcon}
            tone={hasAlert ? 'danger' : 'primary'}
            title={name}
            subtitle={`${formatDayAndTime(usualAt, now)}\nAlerts: ${describeAlertFactor(score, now)}`}
            trailing={<ResultBadge result={score} />}
            onPress={() => navigation.navigate('ThreatReport', {place})}
          />
        );
      })}
      {scoredVisit && <CrimeSourceNote result={scoredVisit.score} />}
    </Section>
  );
}
