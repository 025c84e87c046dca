import {useNavigation} from '@react-navigation/native';
import {useSetAtom} from 'jotai';
import XIcon from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {AccessibilityInfo, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {SosEvent} from '@/api/generated';
import {seenAlertKeysAtom} from '@/atoms/sos';
import {acknowledgeSos} from '@/background/sos/sosActions';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import {FLOATING_SHADOW} from '@/constants/theme';
import {formatAge} from '@/domain/formatTime';
import {describePosition, formatSosHeadline, getAlertKey} from '@/domain/sos';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {useNow} from '@/hooks/useNow';
import {useSession} from '@/runtime/SessionProvider';
import {mergeClasses} from '@/utils/mergeClasses';

/** Covers only the top, so that a driver's directions and the SOS button stay within reach. */
export default function IncomingSosAlert({event}: {event: SosEvent}) {
  const session = useSession();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const now = useNow();
  const setSeenKeys = useSetAtom(seenAlertKeysAtom);
  const headline = formatSosHeadline(event);
  const {appState, haptics, speech} = session.services;

  useEffect(() => {
    // On a small phone the keyboard would cover the buttons.
    Keyboard.dismiss();
    haptics.trigger('warning');
    AccessibilityInfo.announceForAccessibility(headline);
    // No notification sounds in the foreground, where a driver's phone can be in its mount.
    if (appState.isForeground()) {
      speech.speak(headline);
    }
  }, [appState, haptics, speech, headline]);

  function dismissAlert() {
    setSeenKeys(keys => [...keys, getAlertKey(event)]);
  }

  function openDetails() {
    dismissAlert();
    navigation.navigate('SosAlert', {sosId: event.id});
  }

  return (
    <View
      role="alertdialog"
      aria-label={headline}
      className="absolute inset-x-3 gap-3 rounded-3xl bg-sos p-4"
      style={[FLOATING_SHADOW, {top: insets.top + 8}]}>
      <View className="-mr-2 -mt-1 flex-row">
        <View className="flex-1 pl-1 pt-2">
          <Text
            variant="heading"
            className={mergeClasses(
              'text-white',
              isTextLarge ? 'text-lg' : 'text-xl',
            )}>
            {headline}
          </Text>
          <Text
            className={mergeClasses('text-white', isTextLarge && 'text-sm')}>
            {describePosition(event.position, now).title} ·{' '}
            {formatAge(event.startedAt, now)}
          </Text>
        </View>
        <IconButton
          icon={XIcon}
          color="white"
          label="Dismiss"
          onPress={dismissAlert}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="I'm responding"
          variant="secondary"
          isCompact
          className="grow px-1"
          onPress={() => {
            acknowledgeSos(session, event.id);
            openDetails();
          }}
        />
        <Button
          label="Details"
          variant="emergency"
          isCompact
          className="grow border border-white px-1"
          onPress={openDetails}
        />
      </View>
    </View>
  );
}
