import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DateTimePickerProps} from '@/services/dateTimePicker';

/** The library's component would reset the open dialog each time its parent renders. */
export default function AndroidPicker(props: DateTimePickerProps) {
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const {mode, value, minimumDate} = getProps();
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (_event, date) => getProps().onConfirm(date),
      onDismiss: () => getProps().onCancel(),
    });
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, []);

  return null;
}
