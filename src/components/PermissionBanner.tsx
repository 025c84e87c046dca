import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';

import {usePermission} from '@/hooks/usePermission';
import type {PermissionName} from '@/services/permissions';

import Banner from './Banner';

interface Props {
  name: PermissionName;
  /** What does not work without the permission. */
  message: string;
}

/** Renders nothing unless the permission is missing. */
export default function PermissionBanner({name, message}: Props) {
  const {status, isMissing, request} = usePermission(name);
  if (!isMissing) {
    return null;
  }
  return (
    <Banner
      tone="moderate"
      icon={TriangleAlertIcon}
      message={message}
      action={{
        label: status === 'blocked' ? 'Open Settings' : 'Allow',
        onPress: request,
      }}
    />
  );
}
