import LogInIcon from 'lucide-react-native/icons/log-in';
import LogOutIcon from 'lucide-react-native/icons/log-out';

import type {AlertSettings} from '@/api/generated';

import AlertToggle from './AlertToggle';

interface Props {
  settings: AlertSettings;
  /** Undefined for Home. */
  placeId?: string;
}

export default function PlaceAlertToggles({settings, placeId}: Props) {
  return (
    <>
      <AlertToggle
        settings={settings}
        topic={{kind: 'arrival', targetId: placeId}}
        icon={LogInIcon}
        title="Someone arrives"
      />
      <AlertToggle
        settings={settings}
        topic={{kind: 'departure', targetId: placeId}}
        icon={LogOutIcon}
        title="Someone leaves"
      />
    </>
  );
}
