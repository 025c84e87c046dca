import {isForegroundAtom, permissionsAtom} from '@/atoms/device';
import type {SessionTask} from '@/runtime/Session';
import {combineSubscriptions} from '@/utils/Emitter';

/** Android can refuse a start from the background, so each return to the app tries again. */
export const keepBackgroundTracking: SessionTask = ({services, store}) => {
  const {backgroundTracking} = services;
  const stopTracking = () => void backgroundTracking.stop().catch(console.warn);

  function applyPermission() {
    const status = store.get(permissionsAtom).location;
    if (status === 'granted') {
      backgroundTracking.start().catch(console.warn);
    } else if (status !== undefined) {
      stopTracking();
    }
  }

  applyPermission();
  return combineSubscriptions(
    store.sub(permissionsAtom, applyPermission),
    store.sub(isForegroundAtom, () => {
      if (store.get(isForegroundAtom)) {
        applyPermission();
      }
    }),
    stopTracking,
  );
};
