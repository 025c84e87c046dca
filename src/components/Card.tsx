import {View, type ViewProps} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

export default function Card({className, ...props}: ViewProps) {
  return (
    <View
      className={mergeClasses(
        'rounded-xl border border-border bg-surface p-4',
        className,
      )}
      {...props}
    />
  );
}
