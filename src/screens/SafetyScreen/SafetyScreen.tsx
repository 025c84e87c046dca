import {useNavigation} from '@react-navigation/native';
import CloudLightningIcon from 'lucide-react-native/icons/cloud-lightning';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import MountainIcon from 'lucide-react-native/icons/mountain';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';

import ListRow from '@/components/ListRow';
import LockedBadge from '@/components/plan/LockedBadge';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SosContactsBanner from '@/components/sos/SosContactsBanner';
import {useHikeStatus} from '@/hooks/useHikeStatus';
import {useStormSummary} from '@/hooks/useStorms';

import OwnScoreCard from './components/OwnScoreCard';
import SafetyTimerRow from './components/SafetyTimerRow';
import TrackersRow from './components/TrackersRow';

export default function SafetyScreen() {
  const navigation = useNavigation();
  const hikeStatus = useHikeStatus();
  const stormSummary = useStormSummary();
  return (
    <Screen title="Safety">
      <OwnScoreCard />
      <SosContactsBanner />
      <Section title="Before you go">
        <ListRow
          icon={CloudLightningIcon}
          tone={stormSummary.tone}
          title="Storms"
          subtitle={stormSummary.label}
          onPress={() => navigation.navigate('Storms')}
        />
        <ListRow
          icon={FileTextIcon}
          title="Threat report"
          subtitle="A briefing on any destination"
          onPress={() => navigation.navigate('ThreatReport')}
        />
        <ListRow
          icon={LightbulbIcon}
          title="Insights"
          subtitle="Your usual places, checked daily"
          trailing={<LockedBadge feature="insights" tierName="Plus" />}
          onPress={() => navigation.navigate('Insights')}
        />
      </Section>
      <Section title="While you're out">
        <SafetyTimerRow />
        <TrackersRow />
        <ListRow
          icon={MountainIcon}
          title="Hikes"
          subtitle={hikeStatus ?? 'Record a trail, set a return time'}
          trailing={<LockedBadge feature="hikes" tierName="Plus" />}
          onPress={() => navigation.navigate('Hikes')}
        />
        <ListRow
          icon={ShieldCheckIcon}
          title="Protection checklist"
          subtitle="Make sure this phone is ready"
          onPress={() => navigation.navigate('Protection')}
        />
      </Section>
    </Screen>
  );
}
