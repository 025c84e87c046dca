import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '@/services/permissions';

import {Checkbox} from '../components/Checkbox';
import {ControlSection} from '../components/ControlSection';
import {Select} from '../components/Select';
import {useSimulator} from '../SimulatorProvider';

const STATUS_LABELS: Record<PermissionStatus, string> = {
  granted: 'Granted',
  denied: 'Not asked',
  blocked: 'Blocked',
  unavailable: 'Unavailable',
};

export function PermissionControls() {
  const {appState, permissions} = useSimulator();

  // On a phone, the user leaves the app to change a permission in the system settings.
  function setStatus(name: PermissionName, status: PermissionStatus) {
    appState.setForeground(false);
    permissions.statuses[name] = status;
    appState.setForeground(true);
  }

  function setRefusesPrompts(refusesPrompts: boolean) {
    PERMISSION_NAMES.forEach(name => {
      permissions.requestResults[name] = refusesPrompts ? 'blocked' : 'granted';
    });
  }

  return (
    <ControlSection title="Permissions">
      <Checkbox
        label="Refuse system prompts"
        isChecked={permissions.requestResults.location === 'blocked'}
        onChange={setRefusesPrompts}
      />
      {PERMISSION_NAMES.map(name => (
        <Select
          key={name}
          label={name}
          value={permissions.statuses[name] ?? 'granted'}
          optionLabels={STATUS_LABELS}
          onChange={status => setStatus(name, status)}
        />
      ))}
    </ControlSection>
  );
}
