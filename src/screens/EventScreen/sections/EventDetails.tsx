import {View} from 'react-native';

import type {CalendarEvent} from '@/api/generated';
import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import LeaveByCard from '@/components/LeaveByCard';
import PlaceCard from '@/components/map/PlaceCard';
import Section from '@/components/Section';
import Text from '@/components/Text';
import {describePeriod, getEventPlace} from '@/domain/calendar';
import {formatDay} from '@/domain/formatTime';
import {useCircleMembers} from '@/hooks/useCircle';
import {useNow} from '@/hooks/useNow';

export default function EventDetails({event}: {event: CalendarEvent}) {
  const nowMs = useNow();
  const isUpcoming = Date.parse(event.start) > nowMs;
  const place = getEventPlace(event);
  const attendees = useCircleMembers().filter(({userId}) =>
    event.attendeeIds.includes(userId),
  );
  return (
    <>
      <View className="gap-1">
        <Text variant="title">{event.title}</Text>
        <Text>{describePeriod(event, nowMs)}</Text>
        {event.repeatsWeekly && (
          <Text variant="caption">
            {event.repeatsUntil
              ? `Every week. Last day: ${formatDay(event.repeatsUntil, nowMs)}`
              : 'Every week'}
          </Text>
        )}
      </View>
      {isUpcoming && <LeaveByCard estimate={event} />}
      {place && (
        <Card className="overflow-hidden p-0">
          <PlaceCard
            place={place}
            scoreTime={
              isUpcoming && !event.isAllDay ? new Date(event.start) : undefined
            }
          />
        </Card>
      )}
      <Section title="Who's going">
        <View className="flex-row flex-wrap gap-x-5 gap-y-2 pt-1">
          {attendees.map(({userId, displayName}) => (
            <View
              key={userId}
              className="max-w-full flex-row items-center gap-2">
              <Avatar userId={userId} name={displayName} size={32} />
              <Text className="shrink">{displayName}</Text>
            </View>
          ))}
        </View>
      </Section>
      {event.notes ? (
        <Section title="Notes">
          <Text selectable>{event.notes}</Text>
        </Section>
      ) : null}
    </>
  );
}
