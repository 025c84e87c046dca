import {createRoot} from 'react-dom/client';

import {startRuntime} from '@/runtime/Runtime';
import type {Services} from '@/services/Services';

import App from '../../App';
import {createSimulator} from '../simulator/createSimulator';
import {SimulatorPanel} from '../simulator/SimulatorPanel';
import {createBrowserServices} from './services/createBrowserServices';
import {STORAGE_KEYS} from './storageKeys';

/** The panel and the e2e tests leave a SignInResult for the next launch. */
async function startRuntimeWithPendingSignIn(services: Services) {
  const runtime = await startRuntime(services);
  const signInJson = sessionStorage.getItem(STORAGE_KEYS.pendingSignIn);
  sessionStorage.removeItem(STORAGE_KEYS.pendingSignIn);
  if (signInJson) {
    await runtime.signIn(JSON.parse(signInJson));
  }
  return runtime;
}

// The panel's container outlives a reload of this frame, so each load renders into a new child.
function createChildRoot(container: Element) {
  const child = container.ownerDocument.createElement('div');
  container.replaceChildren(child);
  return createRoot(child);
}

const simulator = createSimulator();
const services = createBrowserServices(simulator);
window.simulator = simulator;

createRoot(document.getElementById('root')!).render(
  <App
    services={services}
    runtimePromise={startRuntimeWithPendingSignIn(services)}
  />,
);

// The e2e tests open phone.html without the surrounding page.
const panelContainer = window.parent.document.getElementById('simulator');
if (panelContainer) {
  createChildRoot(panelContainer).render(
    <SimulatorPanel simulator={simulator} />,
  );
}
