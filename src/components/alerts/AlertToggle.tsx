import {useMutation} from '@tanstack/react-query';

import {isAlertEnabled, setAlertEnabled} from '@/api/alertSettings';
import type {AlertSettings, AlertTopic} from '@/api/generated';
import type {ListRowProps} from '@/components/ListRow';
import ToggleRow from '@/components/ToggleRow';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

interface Props extends Omit<ListRowProps, 'trailing' | 'onPress'> {
  settings: AlertSettings;
  topic: AlertTopic;
}

export default function AlertToggle({settings, topic, ...rowProps}: Props) {
  const session = useSession();
  const change = useMutation({
    // Mutations with one scope run in order, so the last response holds every change.
    scope: {id: 'alertSettings'},
    mutationFn: (isEnabled: boolean) =>
      setAlertEnabled(session, topic, isEnabled),
    onError: showErrorToast,
  });
  return (
    <ToggleRow
      {...rowProps}
      value={
        change.isPending ? change.variables : isAlertEnabled(settings, topic)
      }
      onChange={change.mutate}
    />
  );
}
