import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';

import PlaceCard from '@/components/map/PlaceCard';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import type {ChatMessage} from '@/domain/chat/messageRows';
import {mergeClasses} from '@/utils/mergeClasses';

import PhotoCard from './PhotoCard';
import StormCard from './StormCard';

const ACCESSIBILITY_ACTIONS = [{name: 'longpress', label: 'Message options'}];

interface Props {
  message: ChatMessage;
  isOwn: boolean;
  onSelect(): void;
}

export default function MessageBubble({message, isOwn, onSelect}: Props) {
  const navigation = useNavigation();
  const {id, kind, body, state, payload: {place, storm} = {}} = message;
  const isCard = kind !== 'text';

  function openContent() {
    if (state !== 'sent' || kind === 'text') {
      onSelect();
    } else if (place) {
      navigation.navigate('WorryScore', {point: place, name: place.name});
    } else if (storm) {
      navigation.navigate('Storms', {stormId: storm.id});
    } else {
      navigation.navigate('Photo', {messageId: id, caption: body});
    }
  }

  if (state === 'deleted') {
    return (
      <View className="rounded-3xl border border-border px-3.5 py-2.5">
        <Text className="text-muted">Message deleted</Text>
      </View>
    );
  }
  return (
    <Touchable
      onPress={openContent}
      onLongPress={onSelect}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onSelect}
      className={mergeClasses(
        'max-w-[82%] overflow-hidden rounded-3xl',
        isOwn ? 'bg-primary' : 'bg-fill',
        isCard && 'w-64 rounded-xl border border-border bg-surface',
      )}>
      {kind === 'photo' && <PhotoCard message={message} />}
      {place && <PlaceCard key={id} place={place} />}
      {storm && <StormCard storm={storm} />}
      {body !== '' && (
        <Text
          className={mergeClasses(
            'px-3.5 py-2.5',
            isOwn && !isCard && 'text-surface',
          )}>
          {body}
        </Text>
      )}
    </Touchable>
  );
}
