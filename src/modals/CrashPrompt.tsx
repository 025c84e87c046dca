import CarIcon from 'lucide-react-native/icons/car';
import {useEffect} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {confirmCheckIn, escalateCrash} from '@/background/sos/checkInActions';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import Countdown from '@/components/sos/Countdown';
import Text from '@/components/Text';
import type {PendingCheckIn} from '@/domain/checkIn';
import {useBackButton} from '@/hooks/useBackButton';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {useSosContacts} from '@/hooks/useSosContacts';
import {useSession} from '@/runtime/SessionProvider';

export default function CrashPrompt({checkIn}: {checkIn: PendingCheckIn}) {
  const session = useSession();
  const insets = useSafeAreaInsets();
  const isTextLarge = useIsTextLarge();
  const hasNoContacts = useSosContacts()?.every(
    ({isAlertable}) => !isAlertable,
  );
  // Only an answer closes the prompt.
  useBackButton(() => {});
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label="Crash check-in"
      className="absolute inset-0 bg-surface"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-4 p-5">
        {!isTextLarge && <Icon icon={CarIcon} color="danger" size={40} />}
        <Text variant="title" className="text-center">
          Were you in a crash?
        </Text>
        <Countdown checkIn={checkIn} tone="danger" />
        <Text className="text-center text-muted">
          {hasNoContacts
            ? 'You have no SOS contacts. Choose Need help to call or text someone.'
            : "If you don't answer, your SOS contacts will be told where you are."}
        </Text>
      </ScrollView>
      <View className="gap-3 px-5 py-3">
        <Button
          label="I'm OK"
          className="min-h-16"
          onPress={() => confirmCheckIn(session, checkIn.id)}
        />
        <Button
          label="Need help"
          variant="emergency"
          className="min-h-16"
          onPress={() => escalateCrash(session, checkIn)}
        />
      </View>
    </View>
  );
}
