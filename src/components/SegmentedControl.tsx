import {View} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

import FontScaleLimit from './FontScaleLimit';
import Text from './Text';
import Touchable from './Touchable';

interface Props<Value extends string> {
  /** The label of each value, in display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export default function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-xl bg-fill p-1">
      {(Object.keys(labels) as Value[]).map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === value}
          onPress={() => onChange(option)}
          className={mergeClasses(
            'min-h-11 flex-1 items-center justify-center rounded-lg',
            option === value ? 'bg-surface' : 'bg-fill',
          )}>
          <FontScaleLimit>
            <Text
              className={mergeClasses(
                'text-center font-semibold text-sm',
                option !== value && 'text-muted',
              )}>
              {labels[option]}
            </Text>
          </FontScaleLimit>
        </Touchable>
      ))}
    </View>
  );
}
