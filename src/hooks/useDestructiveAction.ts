import {useMutation} from '@tanstack/react-query';

import {useConfirm} from '@/modals/ConfirmProvider';
import {showErrorToast} from '@/utils/toast';

interface Options {
  title: string;
  message: string;
  confirmLabel: string;
  action(): Promise<unknown>;
}

/** `start` asks for confirmation, then runs `action`. A failure appears as a toast. */
export function useDestructiveAction({action, ...question}: Options) {
  const confirm = useConfirm();
  const mutation = useMutation({mutationFn: action, onError: showErrorToast});
  return {
    isPending: mutation.isPending,
    start: async () => {
      if (await confirm({...question, isDestructive: true})) {
        mutation.mutate();
      }
    },
  };
}
