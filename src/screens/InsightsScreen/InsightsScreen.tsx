import {useQuery} from '@tanstack/react-query';
import LockIcon from 'lucide-react-native/icons/lock';

import {createInsightConsentQuery} from '@/api/insights';
import {refetchResource} from '@/api/queryCache';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import PlanGate from '@/components/PlanGate';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import {useHasFeature} from '@/hooks/useCurrentUser';
import {useDestructiveAction} from '@/hooks/useDestructiveAction';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import ConsentForm from './sections/ConsentForm';
import InsightReport from './sections/InsightReport';

export default function InsightsScreen({
  navigation,
}: StackScreenProps<'Insights'>) {
  const session = useSession();
  const hasFeature = useHasFeature('insights');
  const consent = useQuery(createInsightConsentQuery(session));
  const optOut = useDestructiveAction({
    title: 'Turn off Insights?',
    message:
      'Your frequent places and usual times are deleted, and the briefings stop.',
    confirmLabel: 'Turn off and delete',
    async action() {
      await session.api.delete('/insights/consent');
      await refetchResource(session.queryClient, 'insightConsent');
    },
  });

  if (consent.data === undefined) {
    return (
      <Screen title="Insights">
        <QueryView query={consent}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (!consent.data) {
    return (
      <PlanGate feature="insights">
        <ConsentForm />
      </PlanGate>
    );
  }
  // Opting out stays available after a downgrade.
  return (
    <Screen title="Insights">
      {hasFeature ? (
        <InsightReport />
      ) : (
        <EmptyState
          icon={LockIcon}
          title="Insights need Plus"
          message="Briefings have stopped. What was learned is kept until you turn Insights off."
          action={{
            label: 'See plans',
            onPress: () => navigation.navigate('Plan', {feature: 'insights'}),
          }}
        />
      )}
      <Button
        label="Turn off Insights"
        variant="secondary"
        isCompact
        isLoading={optOut.isPending}
        onPress={optOut.start}
      />
    </Screen>
  );
}
