import {useMutation} from '@tanstack/react-query';

import Button from '@/components/Button';
import {useRuntime} from '@/runtime/RuntimeProvider';
import {showErrorToast, showToast} from '@/utils/toast';

interface Props {
  email: string;
  onSent(): void;
}

export default function ResendCodeButton({email, onSent}: Props) {
  const {publicApi} = useRuntime();
  const request = useMutation({
    mutationFn: () => publicApi.post('/auth/code/request', {body: {email}}),
    onSuccess: () => {
      onSent();
      showToast('Check your email. Only the newest code works.');
    },
    onError: showErrorToast,
  });
  return (
    <Button
      label="Send a new code"
      variant="plain"
      isCompact
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );
}
