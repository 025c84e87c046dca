import MessageSquareIcon from 'lucide-react-native/icons/message-square';

import {latestFixAtom} from '@/atoms/location';
import Button from '@/components/Button';
import {buildSmsUrl, formatSosText} from '@/domain/emergencyLinks';
import {useCircleMembers} from '@/hooks/useCircle';
import {useCurrentUser} from '@/hooks/useCurrentUser';
import {useSosContacts} from '@/hooks/useSosContacts';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

/** Drafts a text to the contacts, or to the circle if none is chosen. The user sends it. */
export default function SmsFallbackButton() {
  const {services, store, userId} = useSession();
  const {displayName} = useCurrentUser();
  const contacts = useSosContacts() ?? [];
  const members = useCircleMembers().filter(member => member.userId !== userId);
  const recipients = contacts.length > 0 ? contacts : members;

  function openDraft() {
    const phones = recipients.map(({phone}) => phone).filter(Boolean);
    const text = formatSosText(displayName, store.get(latestFixAtom));
    services.linking
      .openUrl(buildSmsUrl(services.device.platform, phones, text))
      .catch(() => showToast("This device can't send texts."));
  }

  return (
    <Button
      label="Text for help"
      icon={MessageSquareIcon}
      isCompact
      onPress={openDraft}
    />
  );
}
