import {View} from 'react-native';

import Avatar from '@/components/Avatar';
import Text from '@/components/Text';
import {describeMember} from '@/domain/memberStatus';
import {findContainingPlace} from '@/domain/places';
import {useNow} from '@/hooks/useNow';
import {usePlaces} from '@/hooks/usePlaces';

import type {Person} from '../people';
import MemberRiskBadge from './MemberRiskBadge';

export default function MemberSummary({person}: {person: Person}) {
  const {userId, name, status, location} = person;
  const nowMs = useNow();
  const places = usePlaces();
  const place = location ? findContainingPlace(places, location) : undefined;
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Avatar name={name} userId={userId} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="label" numberOfLines={1} className="shrink grow">
            {name}
          </Text>
          <MemberRiskBadge person={person} />
        </View>
        <Text variant="caption">
          {describeMember(status, location, nowMs, place?.name)}
        </Text>
      </View>
    </View>
  );
}
