import {useNavigation} from '@react-navigation/native';
import {useAtomValue} from 'jotai';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {isSosActiveAtom} from '@/atoms/location';
import {startSos} from '@/background/sos/sosActions';
import Text from '@/components/Text';
import {FLOATING_SHADOW} from '@/constants/theme';
import {useConfirm} from '@/modals/ConfirmProvider';
import {useSession} from '@/runtime/SessionProvider';
import {showToast} from '@/utils/toast';

import HoldRing from './HoldRing';
import {useHoldGesture} from './useHoldGesture';

// The ring must show around a thumb.
const RING_MARGIN = 18;

export default function SosButton({size = 64}: {size?: number}) {
  const session = useSession();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isActive = useAtomValue(isSosActiveAtom);
  const openSos = () => navigation.navigate('Sos');
  const {gesture, isHolding} = useHoldGesture({
    onComplete: sendSos,
    onEarlyRelease: () =>
      isActive
        ? openSos()
        : showToast('To send an SOS, hold the button until the ring fills.'),
  });

  function sendSos() {
    startSos(session);
    openSos();
  }

  // A screen reader turns a hold into its own gestures, so its action asks instead.
  async function confirmSos() {
    const isConfirmed = await confirm({
      title: 'Send an SOS?',
      message: 'Your SOS contacts will be alerted and see your live location.',
      confirmLabel: 'Send SOS',
      isDestructive: true,
    });
    if (isConfirmed) {
      sendSos();
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={isActive ? 'SOS is active' : 'SOS'}
        accessibilityHint={isActive ? 'Opens it' : 'Alerts your SOS contacts'}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={isActive ? openSos : confirmSos}
        // VoiceOver's double tap raises only this event.
        onAccessibilityTap={isActive ? openSos : confirmSos}
        className="select-none items-center justify-center rounded-full border-[3px] border-white bg-sos"
        style={[FLOATING_SHADOW, {width: size, height: size}]}>
        {isHolding && <HoldRing size={size + 2 * RING_MARGIN} />}
        <Text
          allowFontScaling={false}
          className="font-bold text-white"
          style={{fontSize: size * 0.28, lineHeight: size * 0.34}}>
          SOS
        </Text>
        {isActive && (
          <Text allowFontScaling={false} className="text-xs text-white">
            Active
          </Text>
        )}
      </View>
    </GestureDetector>
  );
}
