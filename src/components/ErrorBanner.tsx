import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';

import {getErrorMessage} from '@/api/ApiError';

import Banner from './Banner';

/** Shows a failed action inline. Renders nothing without an error. */
export default function ErrorBanner({error}: {error: unknown}) {
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={CircleAlertIcon}
      message={getErrorMessage(error)}
    />
  );
}
