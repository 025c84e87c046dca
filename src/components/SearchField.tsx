import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import {TextInput, View} from 'react-native';

import {useColors} from '@/hooks/useColors';

import Icon from './Icon';
import IconButton from './IconButton';
import {MAX_FONT_SCALE} from './Text';

const MAX_QUERY_LENGTH = 100;

interface Props {
  placeholder: string;
  value: string;
  onChange(value: string): void;
}

export default function SearchField({placeholder, value, onChange}: Props) {
  const colors = useColors();
  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-full bg-fill pl-4 pr-1">
      <Icon icon={SearchIcon} color="muted" />
      <TextInput
        autoFocus
        autoCorrect={false}
        role="searchbox"
        returnKeyType="search"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChange}
        className="min-h-12 min-w-0 flex-1 font-normal text-[16px] text-text"
      />
      {value !== '' && (
        <IconButton
          icon={XIcon}
          color="muted"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
