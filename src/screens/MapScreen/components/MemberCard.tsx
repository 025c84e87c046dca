import {useSetAtom} from 'jotai';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constants/theme';
import {describeStart} from '@/domain/calendar';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {useNextEvent} from '@/hooks/useNextEvent';

import {selectionAtom} from '../atoms';
import type {Person} from '../people';
import MemberSummary from './MemberSummary';

function MemberCard({width, ...person}: Person & {width: number}) {
  const setSelection = useSetAtom(selectionAtom);
  const nextEvent = useNextEvent(person.userId);
  const isTextLarge = useIsTextLarge();
  const detail = nextEvent?.title ?? person.location?.address;
  return (
    <Touchable
      testID={`memberCard-${person.userId}`}
      onPress={() => setSelection({kind: 'member', userId: person.userId})}
      style={[FLOATING_SHADOW, {width}]}
      className="justify-center gap-2.5 rounded-xl border border-border bg-surface px-4 py-3">
      <MemberSummary person={person} />
      {detail && !isTextLarge ? (
        <View className="flex-row items-center gap-2 border-t border-border pt-2.5">
          <Icon
            icon={nextEvent ? CalendarIcon : MapPinIcon}
            color="muted"
            size={16}
          />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {detail}
          </Text>
          {nextEvent && (
            <Text variant="caption" numberOfLines={1} className="max-w-[60%]">
              {describeStart(nextEvent, Date.now())}
            </Text>
          )}
        </View>
      ) : null}
    </Touchable>
  );
}

export default memo(MemberCard);
