import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import PencilIcon from 'lucide-react-native/icons/pencil';
import TrashIcon from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import type {CalendarEvent} from '@/api/generated';
import {refetchResource} from '@/api/queryCache';
import IconButton from '@/components/IconButton';
import {useConfirm} from '@/modals/ConfirmProvider';
import type {EventScope} from '@/navigation/routes/calendar';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

import ScopeSheet from '../components/ScopeSheet';

export default function EventActions({event}: {event: CalendarEvent}) {
  const navigation = useNavigation();
  const {api, queryClient} = useSession();
  const confirm = useConfirm();
  const [openSheet, setOpenSheet] = useState<'edit' | 'delete' | null>(null);
  const {id, occurrenceIndex, repeatsWeekly} = event;
  const deletion = useMutation({
    mutationFn: (scope: EventScope) =>
      api.delete('/events/{id}', {
        path: {id},
        query: scope === 'occurrence' ? {occurrenceIndex} : {},
      }),
    onSuccess: () => {
      navigation.goBack();
      void refetchResource(queryClient, 'events');
    },
    onError: showErrorToast,
  });

  function editEvent(scope: EventScope) {
    navigation.navigate('EventForm', {event, scope});
  }

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete this event?',
      message: "It comes off everyone's calendar.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate('all');
    }
  }

  return (
    <>
      <IconButton
        icon={PencilIcon}
        label="Edit event"
        onPress={() =>
          repeatsWeekly ? setOpenSheet('edit') : editEvent('all')
        }
      />
      <IconButton
        icon={TrashIcon}
        label="Delete event"
        isDisabled={deletion.isPending}
        onPress={repeatsWeekly ? () => setOpenSheet('delete') : confirmDeletion}
      />
      {openSheet && (
        <ScopeSheet
          action={openSheet}
          onSelect={openSheet === 'edit' ? editEvent : deletion.mutate}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
