import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {View} from 'react-native';

import type {StormFeature, StormReport} from '@/api/generated';
import FontScaleLimit from '@/components/FontScaleLimit';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {TONE_CLASSES} from '@/constants/tones';
import {formatStormTitle, getStormTone} from '@/domain/storms';
import {useCircleMembers} from '@/hooks/useCircle';
import {useSession} from '@/runtime/SessionProvider';
import {mergeClasses} from '@/utils/mergeClasses';

import StormDetailsSheet from '../components/StormDetailsSheet';
import {describeThreat} from '../describeThreat';

interface Props {
  storm: StormFeature;
  report: StormReport;
  nowMs: number;
}

export default function StormCard({storm, report, nowMs}: Props) {
  const {userId} = useSession();
  const members = useCircleMembers();
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const threat = describeThreat(storm, report, userId, members, nowMs);
  const tone = getStormTone(storm);
  const {text, tint} = TONE_CLASSES[tone];

  return (
    <>
      <Touchable
        accessibilityHint="Opens the official details"
        onPress={() => setAreDetailsOpen(true)}
        className={mergeClasses('gap-1 rounded-xl p-4', tint)}>
        {/* The headline must be visible without scrolling. */}
        <FontScaleLimit>
          <Text variant="label" className={text}>
            {formatStormTitle(storm, nowMs)}
          </Text>
          <Text className={mergeClasses('font-bold text-2xl', text)}>
            {threat.headline}
          </Text>
        </FontScaleLimit>
        {threat.detail && <Text variant="label">{threat.detail}</Text>}
        <View className="flex-row items-end gap-1">
          <Text className="flex-1">{threat.advice}</Text>
          <Icon icon={ChevronRightIcon} color={tone} />
        </View>
      </Touchable>
      {areDetailsOpen && (
        <StormDetailsSheet
          storm={storm}
          onClose={() => setAreDetailsOpen(false)}
        />
      )}
    </>
  );
}
