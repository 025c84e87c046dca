import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';

import {unreachedNoticeAtom} from '@/atoms/sos';
import {retrySos} from '@/background/sos/sosActions';
import Button from '@/components/Button';
import SmsFallbackButton from '@/components/sos/SmsFallbackButton';
import Text from '@/components/Text';
import {findDeliveryProblem, type OwnSos} from '@/domain/sos';
import {useSosContacts} from '@/hooks/useSosContacts';
import {useSession} from '@/runtime/SessionProvider';

const MESSAGES = {
  failed: 'Something went wrong. Send a text or call for help instead.',
  unconfirmed:
    "Can't reach Porchlight. We'll keep trying, but a text may get through first.",
  noContacts: 'You have no SOS contacts. Send a text or call for help.',
  unreached: 'Text or call them.',
  unanswered: 'No one has answered yet. A text may reach them sooner.',
};

interface Props {
  ownSos: OwnSos;
  nowMs: number;
}

export default function DeliveryProblem({ownSos, nowMs}: Props) {
  const session = useSession();
  const navigation = useNavigation();
  const unreachedNotice = useAtomValue(unreachedNoticeAtom);
  const hasNoContacts = useSosContacts()?.length === 0;
  const problem =
    hasNoContacts && ownSos.delivery === 'queued'
      ? 'noContacts'
      : findDeliveryProblem(ownSos, nowMs);
  if (!problem) {
    return null;
  }
  return (
    <View className="gap-2 bg-moderate-tint px-5 py-4">
      <Text
        role="alert"
        aria-live="assertive"
        className="mb-1 font-semibold text-moderate">
        {problem === 'unreached' && `${unreachedNotice}. `}
        {MESSAGES[problem]}
      </Text>
      <SmsFallbackButton />
      {problem === 'failed' && (
        <Button
          label="Try again"
          variant="plain"
          isCompact
          onPress={() => retrySos(session)}
        />
      )}
      {problem === 'noContacts' && (
        <Button
          label="Add a contact to alert now"
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('SosContacts')}
        />
      )}
    </View>
  );
}
