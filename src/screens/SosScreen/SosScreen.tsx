import {useAtomValue} from 'jotai';

import {ownSosAtom} from '@/atoms/sos';

import ActiveSos from './sections/ActiveSos';
import InactiveSos from './sections/InactiveSos';

export default function SosScreen() {
  const ownSos = useAtomValue(ownSosAtom);
  return ownSos ? <ActiveSos ownSos={ownSos} /> : <InactiveSos />;
}
