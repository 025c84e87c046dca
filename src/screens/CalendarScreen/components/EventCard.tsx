import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import type {CalendarEvent} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Badge from '@/components/Badge';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {describeHours} from '@/domain/calendar';
import {formatList} from '@/domain/formatText';
import {describeLeaveBy} from '@/domain/leaveBy';
import {useCircleMembers} from '@/hooks/useCircle';
import {useNow} from '@/hooks/useNow';

interface Props {
  event: CalendarEvent;
  /** The ISO date under which it is listed. */
  date: string;
}

function describeBadge(event: CalendarEvent, nowMs: number) {
  const {start, leaveBy, leaveByStatus} = event;
  if (
    !leaveByStatus ||
    leaveByStatus === 'arrived' ||
    Date.parse(start) <= nowMs
  ) {
    return null;
  }
  return leaveBy
    ? describeLeaveBy(leaveBy, nowMs)
    : ({label: 'No leave-by time', tone: 'muted'} as const);
}

export default function EventCard({event, date}: Props) {
  const {navigate} = useNavigation();
  const {id: eventId, occurrenceIndex, title, placeName} = event;
  const attendees = useCircleMembers().filter(({userId}) =>
    event.attendeeIds.includes(userId),
  );
  const badge = describeBadge(event, useNow());
  const details = [describeHours(event, date), placeName].filter(Boolean);
  const names = formatList(attendees.map(({displayName}) => displayName));
  return (
    <Touchable
      aria-label={[title, ...details, names, badge?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigate('Event', {eventId, occurrenceIndex})}
      className="gap-0.5 rounded-xl border border-border bg-surface px-4 py-3">
      <View className="flex-row items-start gap-3">
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <View className="flex-row">
          {attendees.map(({userId, displayName}) => (
            <View
              key={userId}
              className="-my-0.5 -ml-1.5 rounded-full border-2 border-surface">
              <Avatar userId={userId} name={displayName} size={26} />
            </View>
          ))}
        </View>
      </View>
      <Text variant="caption">{details.join(' · ')}</Text>
      {badge && (
        <View className="items-start pt-1.5">
          <Badge {...badge} />
        </View>
      )}
    </Touchable>
  );
}
