import {useMutation} from '@tanstack/react-query';

import {setSosContacts} from '@/api/sos';
import Avatar from '@/components/Avatar';
import Section from '@/components/Section';
import ToggleRow from '@/components/ToggleRow';
import {useCircleMembers} from '@/hooks/useCircle';
import {useSession} from '@/runtime/SessionProvider';
import {showErrorToast} from '@/utils/toast';

export default function MemberContacts({contactIds}: {contactIds: string[]}) {
  const session = useSession();
  const members = useCircleMembers().filter(
    member => member.userId !== session.userId,
  );
  const mutation = useMutation({
    // Each request replaces the whole list, so they must arrive in order.
    scope: {id: 'sosContacts'},
    mutationFn: (ids: string[]) =>
      session.api.put('/sos/contacts', {body: {contactIds: ids}}),
    onSuccess: contacts => setSosContacts(session, contacts),
    onError: showErrorToast,
  });
  const selectedIds = mutation.isPending ? mutation.variables : contactIds;

  function setSelected(userId: string, isSelected: boolean) {
    const otherIds = selectedIds.filter(id => id !== userId);
    mutation.mutate(isSelected ? [...otherIds, userId] : otherIds);
  }

  if (members.length === 0) {
    return null;
  }
  return (
    <Section title="In your circle">
      {members.map(({userId, displayName, phone}) => (
        <ToggleRow
          key={userId}
          title={displayName}
          subtitle={phone || 'No phone number for a backup text'}
          leading={<Avatar name={displayName} userId={userId} />}
          value={selectedIds.includes(userId)}
          onChange={isSelected => setSelected(userId, isSelected)}
        />
      ))}
    </Section>
  );
}
