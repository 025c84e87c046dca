import {useQuery} from '@tanstack/react-query';
import {useAtomValue} from 'jotai';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';

import {createInsightsQuery} from '@/api/insights';
import {isPausedAtom} from '@/atoms/location';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import PermissionBanner from '@/components/PermissionBanner';
import QueryView from '@/components/QueryView';
import {useSession} from '@/runtime/SessionProvider';

import BriefingSection from './BriefingSection';
import FrequentPlacesSection from './FrequentPlacesSection';
import LatePrompt from './LatePrompt';

export default function InsightReport() {
  const query = useQuery(createInsightsQuery(useSession()));
  const isPaused = useAtomValue(isPausedAtom);
  return (
    <>
      <PermissionBanner
        name="backgroundLocation"
        message="Insights can miss where you go while Porchlight is closed."
      />
      {isPaused && (
        <Banner message="Nothing new is learned while your location is paused." />
      )}
      <QueryView query={query}>
        {insights =>
          insights.places.length === 0 ? (
            <EmptyState
              icon={LightbulbIcon}
              title="Still learning"
              message={`There isn't enough history yet. A place appears once you've stayed there on ${insights.minSampleCount} different days.`}
            />
          ) : (
            <>
              <LatePrompt briefing={insights.briefing} />
              <BriefingSection briefing={insights.briefing} />
              <FrequentPlacesSection insights={insights} />
            </>
          )
        }
      </QueryView>
    </>
  );
}
