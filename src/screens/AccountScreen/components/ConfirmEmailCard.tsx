import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';

import Button from '@/components/Button';
import Card from '@/components/Card';
import ErrorBanner from '@/components/ErrorBanner';
import Text from '@/components/Text';
import {useRuntime} from '@/runtime/RuntimeProvider';

export default function ConfirmEmailCard({email}: {email: string}) {
  const navigation = useNavigation();
  const {publicApi} = useRuntime();
  const request = useMutation({
    mutationFn: () => publicApi.post('/auth/code/request', {body: {email}}),
    onSuccess: () => navigation.navigate('ConfirmEmail'),
  });
  return (
    <Card className="gap-2">
      <Text variant="heading">Confirm your email</Text>
      <Text className="text-sm">
        Whoever gets your email can sign in as you, so check that our codes
        reach you. If the address is wrong, delete this account and sign up
        again.
      </Text>
      <ErrorBanner error={request.error} />
      <Button
        label="Send me a code"
        isCompact
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </Card>
  );
}
