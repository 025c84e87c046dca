import {View} from 'react-native';

import Badge from '@/components/Badge';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {getRiskLevel} from '@/domain/riskLevel';
import {useIsTextLarge} from '@/hooks/useFontScale';
import {mergeClasses} from '@/utils/mergeClasses';

interface Props {
  title: string;
  subtitle: string;
  /** Null without crime data, and undefined without a route. */
  safetyScore: number | null | undefined;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export default function RouteOptionCard({
  title,
  subtitle,
  safetyScore,
  isSelected,
  isDisabled,
  onPress,
}: Props) {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        'flex-row flex-wrap items-center gap-2 rounded-xl',
        isSelected
          ? 'border-2 border-primary bg-surface px-[13px] py-[9px]'
          : 'border border-border bg-surface px-3.5 py-2.5',
      )}>
      <View className={isTextLarge ? 'w-full' : 'flex-1'}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      {safetyScore === null && <Badge label="No crime data" tone="muted" />}
      {typeof safetyScore === 'number' && (
        <Badge
          label={`Safety ${safetyScore}`}
          tone={getRiskLevel(11 - safetyScore).tone}
        />
      )}
    </Touchable>
  );
}
