import {useMutation} from '@tanstack/react-query';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';

import {refetchResource} from '@/api/queryCache';
import BenefitList from '@/components/BenefitList';
import Button from '@/components/Button';
import Card from '@/components/Card';
import ErrorBanner from '@/components/ErrorBanner';
import Introduction from '@/components/Introduction';
import Screen from '@/components/Screen';
import Text from '@/components/Text';
import {useSession} from '@/runtime/SessionProvider';

const BENEFITS = [
  "A morning briefing on the places you're likely to go",
  "A nudge when you're later than usual",
  'Your frequent places and usual arrival times',
];

export default function ConsentForm() {
  const {api, queryClient} = useSession();
  const optIn = useMutation({
    mutationFn: () => api.put('/insights/consent'),
    onSuccess: () => refetchResource(queryClient, 'insightConsent'),
  });
  return (
    <Screen
      title="Insights"
      contentClassName="justify-center"
      footer={
        <>
          <ErrorBanner error={optIn.error} />
          <Button
            label="Turn on Insights"
            isLoading={optIn.isPending}
            onPress={optIn.mutate}
          />
        </>
      }>
      <Introduction
        icon={LightbulbIcon}
        title="Know before you go"
        message="Porchlight's server learns your routine from your last 30 days of locations."
      />
      <Card>
        <BenefitList benefits={BENEFITS} />
      </Card>
      <Text variant="caption" className="text-center">
        Your circle never sees any of it. Turning Insights off deletes what was
        learned.
      </Text>
    </Screen>
  );
}
