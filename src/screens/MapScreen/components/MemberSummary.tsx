import {View} from 'react-native';

import Avatar from '@/components/Avatar';
import ScoreBadge from '@/components/ScoreBadge';
import Text from '@/components/Text';
import {describeMember} from '@/domain/memberStatus';
import {findContainingPlace} from '@/domain/places';
import {useHasFeature} from '@/hooks/useCurrentUser';
import {useNow} from '@/hooks/useNow';
import {usePlaces} from '@/hooks/usePlaces';

import type {Person} from '../people';

export default function MemberSummary({person}: {person: Person}) {
  const {userId, name, status, location} = person;
  const nowMs = useNow();
  const hasScores = useHasFeature('member_scores');
  const places = usePlaces();
  const place = location ? findContainingPlace(places, location) : undefined;
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Avatar name={name} userId={userId} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="label" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {hasScores && location && status !== 'stale' && (
            <ScoreBadge score={location.score ?? null} />
          )}
        </View>
        <Text variant="caption">
          {describeMember(status, location, nowMs, place?.name)}
        </Text>
      </View>
    </View>
  );
}
