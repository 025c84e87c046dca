import {useFocusEffect} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import {useCallback} from 'react';
import {View} from 'react-native';

import type {SosEvent} from '@/api/generated';
import {seenAlertKeysAtom} from '@/atoms/sos';
import Banner from '@/components/Banner';
import Section from '@/components/Section';
import EmergencyCallButton from '@/components/sos/EmergencyCallButton';
import EmergencyScreen from '@/components/sos/EmergencyScreen';
import RecipientRow from '@/components/sos/RecipientRow';
import SosMap from '@/components/sos/SosMap';
import Text from '@/components/Text';
import {formatAge, formatTime} from '@/domain/formatTime';
import {formatSosHeadline, getAlertKey} from '@/domain/sos';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/runtime/SessionProvider';

import PositionSummary from '../components/PositionSummary';
import ResponseControl from '../components/ResponseControl';

interface Props {
  event: SosEvent;
  isStale: boolean;
}

export default function OpenAlert({event, isStale}: Props) {
  const {userId} = useSession();
  const now = useNow();
  const setSeenKeys = useSetAtom(seenAlertKeysAtom);
  const alertKey = getAlertKey(event);
  useFocusEffect(
    useCallback(
      () => setSeenKeys(keys => [...keys, alertKey]),
      [setSeenKeys, alertKey],
    ),
  );

  const {displayName, note, position, startedAt} = event;
  const others = event.recipients.filter(({contactId}) => contactId !== userId);
  return (
    <EmergencyScreen
      title={formatSosHeadline(event)}
      subtitle={`${formatTime(startedAt)} · ${formatAge(startedAt, now)}`}
      footer={
        <>
          <ResponseControl event={event} />
          <EmergencyCallButton variant="destructive" />
        </>
      }>
      {position && (
        <SosMap userId={event.userId} name={displayName} position={position} />
      )}
      <View className="gap-5 p-5">
        {isStale && (
          <Banner
            tone="moderate"
            icon={CloudOffIcon}
            message="Can't get updates right now. This is the last we heard."
          />
        )}
        <PositionSummary event={event} />
        {note ? (
          <Section title="Their note">
            <Text>{note}</Text>
          </Section>
        ) : null}
        <Section
          title="Other contacts"
          description={others.length === 0 ? "You're the only contact." : ''}>
          {others.map(recipient => (
            <RecipientRow
              key={recipient.contactId}
              event={event}
              recipient={recipient}
            />
          ))}
        </Section>
      </View>
    </EmergencyScreen>
  );
}
