import {useEffect} from 'react';

import type {SignInResult} from '@/api/generated';

import {DENIED_PERMISSIONS} from '../../fakes/permissions';
import {clearAppStorage} from '../../preview/services/storage';
import {STORAGE_KEYS} from '../../preview/storageKeys';
import {ActionButton} from '../components/ActionButton';
import {ControlSection} from '../components/ControlSection';
import type {Simulator} from '../createSimulator';
import type {DemoMember} from '../devApi';
import type {PhoneState} from '../phoneState';
import {useSimulator} from '../SimulatorProvider';

// The storage is replaced on pagehide, after the running app's last write.
function reinstallApp(
  phoneState: Partial<PhoneState>,
  signInResult?: SignInResult,
) {
  window.addEventListener('pagehide', () => {
    clearAppStorage();
    sessionStorage.setItem(STORAGE_KEYS.phoneState, JSON.stringify(phoneState));
    sessionStorage.removeItem(STORAGE_KEYS.token);
    if (signInResult) {
      sessionStorage.setItem(
        STORAGE_KEYS.pendingSignIn,
        JSON.stringify(signInResult),
      );
    }
  });
  window.location.reload();
}

async function signInAs(
  userApi: Simulator['userApi'],
  {email, password}: DemoMember,
) {
  const body = {email, password, deviceName: 'Simulated phone'};
  reinstallApp({}, await userApi.post('/auth/login', {body}));
}

export function SignInControls() {
  const {demo, userApi} = useSimulator();
  const [owner] = demo.members;

  // A new tab starts as the owner. So does each tab once the family moves to an imported region.
  useEffect(() => {
    if (owner && sessionStorage.getItem(STORAGE_KEYS.ownerId) !== owner.id) {
      sessionStorage.setItem(STORAGE_KEYS.ownerId, owner.id);
      void signInAs(userApi, owner);
    }
  }, [owner, userApi]);

  function installFreshApp() {
    reinstallApp({
      position: demo.landmarks.office,
      permissions: DENIED_PERMISSIONS,
    });
  }

  return (
    <ControlSection title="Sign in as" isOpen>
      {demo.members.map(member => (
        <ActionButton
          key={member.id}
          label={member.name}
          onPress={() => signInAs(userApi, member)}
        />
      ))}
      <ActionButton label="Fresh install" onPress={installFreshApp} />
      <p>Each browser tab is a separate phone. Region: {demo.regionName}.</p>
    </ControlSection>
  );
}
