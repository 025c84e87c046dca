import type {ComponentProps, ReactNode} from 'react';
import {View} from 'react-native';

import BenefitList from '@/components/BenefitList';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Introduction from '@/components/Introduction';
import Screen from '@/components/Screen';
import {mergeClasses} from '@/utils/mergeClasses';

import {PERMISSION_STEPS} from '../permissionSteps';

// Home is the last step.
const STEP_COUNT = PERMISSION_STEPS.length + 1;

interface Props extends ComponentProps<typeof Introduction> {
  stepIndex: number;
  benefits: string[];
  action: ReactNode;
  onSkip(): void;
}

export default function StepFrame({
  stepIndex,
  benefits,
  action,
  onSkip,
  ...introduction
}: Props) {
  const footer = (
    <>
      {action}
      <Button label="Skip for now" variant="plain" isCompact onPress={onSkip} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${STEP_COUNT}`}
        className="mt-3 flex-row gap-1.5">
        {Array.from({length: STEP_COUNT}, (_, index) => (
          <View
            key={index}
            className={mergeClasses(
              'h-1 flex-1 rounded-full',
              index <= stepIndex ? 'bg-primary' : 'bg-border',
            )}
          />
        ))}
      </View>
      <View className="grow justify-center gap-6">
        <Introduction {...introduction} />
        <Card>
          <BenefitList benefits={benefits} />
        </Card>
      </View>
    </Screen>
  );
}
