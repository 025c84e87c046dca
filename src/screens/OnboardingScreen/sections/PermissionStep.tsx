import {useMutation} from '@tanstack/react-query';

import Button from '@/components/Button';
import {usePermission} from '@/hooks/usePermission';

import StepFrame from '../components/StepFrame';
import {PERMISSION_STEPS, type PermissionStepContent} from '../permissionSteps';

interface Props {
  step: PermissionStepContent;
  /** The user allowed, refused or skipped. */
  onAnswer(): void;
}

export default function PermissionStep({step, onAnswer}: Props) {
  const {status, request} = usePermission(step.name);
  const prompt = useMutation({mutationFn: request, onSettled: onAnswer});
  return (
    <StepFrame
      {...step}
      stepIndex={PERMISSION_STEPS.indexOf(step)}
      onSkip={onAnswer}
      action={
        <Button
          label={status === 'blocked' ? 'Open Settings' : step.actionLabel}
          isLoading={prompt.isPending}
          onPress={prompt.mutate}
        />
      }
    />
  );
}
