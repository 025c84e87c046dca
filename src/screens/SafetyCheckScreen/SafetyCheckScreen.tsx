import UsersIcon from 'lucide-react-native/icons/users';

import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import ErrorBanner from '@/components/ErrorBanner';
import QueryView from '@/components/QueryView';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SafetyPrompt from '@/components/storms/SafetyPrompt';
import {useCircleMembers} from '@/hooks/useCircle';
import {useRequestSafetyCheck, useSafetyCheck} from '@/hooks/useSafetyCheck';
import type {StackScreenProps} from '@/navigation/types';
import {useSession} from '@/runtime/SessionProvider';

import AnswerRow from './components/AnswerRow';

export default function SafetyCheckScreen({
  navigation,
}: StackScreenProps<'SafetyCheck'>) {
  const {userId} = useSession();
  const {query, check, canRequest} = useSafetyCheck();
  const request = useRequestSafetyCheck();
  const otherMembers = useCircleMembers().filter(
    member => member.userId !== userId,
  );
  const footer = canRequest && otherMembers.length > 0 && (
    <>
      <ErrorBanner error={request.error} />
      <Button
        label={check ? 'Ask everyone again' : "Ask who's safe"}
        variant={check ? 'secondary' : 'primary'}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </>
  );

  return (
    <Screen title="Who's safe" footer={footer}>
      <QueryView query={query}>
        {() =>
          check ? (
            <>
              <SafetyPrompt />
              <Section title="Your circle">
                {otherMembers.map(member => (
                  <AnswerRow
                    key={member.userId}
                    member={member}
                    check={check}
                  />
                ))}
              </Section>
            </>
          ) : (
            <EmptyState
              icon={UsersIcon}
              title="Nobody has asked lately"
              message="One tap asks everyone in your circle if they're safe. It works without location sharing."
              action={
                otherMembers.length > 0
                  ? undefined
                  : {
                      label: 'Invite your family',
                      onPress: () => navigation.navigate('Circle'),
                    }
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
