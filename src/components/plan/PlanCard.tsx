import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import {View} from 'react-native';

import type {PlanOffer} from '@/api/generated';
import Badge from '@/components/Badge';
import BenefitList from '@/components/BenefitList';
import Icon from '@/components/Icon';
import Text from '@/components/Text';
import Touchable from '@/components/Touchable';
import {FEATURE_TEXTS, PLAN_NAMES} from '@/constants/plans';
import {mergeClasses} from '@/utils/mergeClasses';

const FREE_BENEFITS = [
  'SOS and crash check-in',
  'Your Worry Score, the crime map and threat reports',
  'Hazard alerts and storm paths',
  'Fastest, Safe and Safest routes',
  'Chat, calendar, tasks and doorbell',
];

interface Props {
  offer: PlanOffer;
  isCurrent: boolean;
  isSelected: boolean;
  onPress(): void;
}

export default function PlanCard({
  offer,
  isCurrent,
  isSelected,
  onPress,
}: Props) {
  const featureNames = offer.features.map(
    feature => FEATURE_TEXTS[feature].name,
  );
  const benefits =
    offer.id === 'free'
      ? FREE_BENEFITS
      : [...featureNames, 'Everything in Free'];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClasses(
        'gap-3 rounded-xl border p-4',
        isSelected
          ? 'border-primary bg-primary-tint'
          : 'border-border bg-surface',
      )}>
      <View className="flex-row items-center gap-2.5">
        <Icon
          icon={isSelected ? CircleCheckIcon : CircleIcon}
          color={isSelected ? 'primary' : 'muted'}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="font-bold text-lg">{PLAN_NAMES[offer.id]}</Text>
            {isCurrent && <Badge label="Current" tone="low" />}
          </View>
          <Text variant="caption">
            {offer.isFamily ? 'For up to 5 people' : 'For you'}
          </Text>
        </View>
        {offer.monthlyPrice ? (
          <View className="items-end">
            <Text variant="label">{offer.monthlyPrice}</Text>
            <Text variant="footnote">a month</Text>
          </View>
        ) : null}
      </View>
      {isSelected && <BenefitList benefits={benefits} />}
    </Touchable>
  );
}
