import type {PlanId} from '@/api/generated';
import {PLAN_NAMES} from '@/constants/plans';

import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import {useSimulator} from '../SimulatorProvider';

const PLAN_IDS = Object.keys(PLAN_NAMES) as PlanId[];

export function AccountsControls() {
  const {userApi} = useSimulator();
  return (
    <ControlSection title="Plan and session">
      {PLAN_IDS.map(planId => (
        <ActionButton
          key={planId}
          label={PLAN_NAMES[planId]}
          onPress={() => userApi.post('/plans/purchase', {body: {planId}})}
        />
      ))}
      <p>Only a circle's owner can change its Family plan.</p>
      <ActionButton
        label="Revoke this session"
        onPress={() => userApi.post('/auth/logout')}
      />
    </ControlSection>
  );
}
