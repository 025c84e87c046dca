import {useSetAtom} from 'jotai';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FLOATING_SHADOW} from '@/constants/theme';

import {selectionAtom} from '../atoms';
import type {Person} from '../people';
import MemberSummary from './MemberSummary';

function MemberCard({width, ...person}: Person & {width: number}) {
  const setSelection = useSetAtom(selectionAtom);
  const address = person.location?.address;
  return (
    <Touchable
      testID={`memberCard-${person.userId}`}
      onPress={() => setSelection({kind: 'member', userId: person.userId})}
      style={[FLOATING_SHADOW, {width}]}
      className="justify-center gap-2.5 rounded-xl border border-border bg-surface px-4 py-3">
      <MemberSummary person={person} />
      {address ? (
        <View className="flex-row items-center gap-2 border-t border-border pt-2.5">
          <Icon icon={MapPinIcon} color="muted" size={16} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {address}
          </Text>
        </View>
      ) : null}
    </Touchable>
  );
}

export default memo(MemberCard);
