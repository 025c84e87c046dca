import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import {use, useRef} from 'react';
import {View} from 'react-native';

import {getErrorMessage} from '@/api/ApiError';

import Banner from './Banner';
import {ScrollIntoViewContext} from './ScreenScrollView';

/** Shows a failed action inline and scrolls to it. Renders nothing without an error. */
export default function ErrorBanner({error}: {error: unknown}) {
  const viewRef = useRef<View>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  if (!error) {
    return null;
  }
  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)}>
      <Banner
        tone="danger"
        icon={CircleAlertIcon}
        message={getErrorMessage(error)}
      />
    </View>
  );
}
