import {SIGNED_IN_ROUTES} from './routes';
import StackNavigator from './StackNavigator';
import {useDeepLinks} from './useDeepLinks';

export default function SignedInStack() {
  useDeepLinks();
  return <StackNavigator routes={SIGNED_IN_ROUTES} />;
}
