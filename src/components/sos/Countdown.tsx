import {View} from 'react-native';

import ProgressRing from '@/components/ProgressRing';
import Text from '@/components/Text';
import type {Tone} from '@/constants/tones';
import type {PendingCheckIn} from '@/domain/checkIn';
import {formatTimer} from '@/domain/formatTime';
import {useNow} from '@/hooks/useNow';

interface Props {
  checkIn: PendingCheckIn;
  tone: Tone;
}

export default function Countdown({checkIn, tone}: Props) {
  const {startedAtMs, deadlineMs} = checkIn;
  const remainingMs = Math.max(0, deadlineMs - useNow(500));
  const fraction = remainingMs / (deadlineMs - startedAtMs);
  return (
    <View role="timer" className="items-center justify-center self-center">
      <ProgressRing fraction={fraction} size={184} tone={tone} />
      <Text
        allowFontScaling={false}
        className="absolute font-bold text-[34px] leading-[44px]">
        {formatTimer(Math.ceil(remainingMs / 1000))}
      </Text>
    </View>
  );
}
