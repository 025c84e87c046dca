import {useState} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {type TextInputProps, View} from 'react-native';

import FontScaleLimit from '@/components/FontScaleLimit';
import Text from '@/components/Text';
import TextField from '@/components/TextField';
import Touchable from '@/components/Touchable';

interface Props<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  /** Whether the user is choosing the password rather than recalling it. */
  isNew?: boolean;
}

export default function PasswordField<Values extends FieldValues>({
  isNew,
  ...fieldProps
}: Props<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  const action = isVisible ? 'Hide' : 'Show';
  return (
    <View>
      <TextField
        schema={isNew ? 'Password' : 'CurrentPassword'}
        hint={isNew ? 'At least 8 characters.' : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        autoCorrect={false}
        secureTextEntry={!isVisible}
        {...fieldProps}
      />
      <Touchable
        aria-label={`${action} ${fieldProps.label.toLowerCase()}`}
        onPress={() => setIsVisible(!isVisible)}
        className="absolute -top-3 right-0 min-h-11 min-w-11 items-end justify-center">
        <FontScaleLimit>
          <Text className="font-semibold text-sm text-primary">{action}</Text>
        </FontScaleLimit>
      </Touchable>
    </View>
  );
}
