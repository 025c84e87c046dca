import {View} from 'react-native';

import ListRow, {type ListRowProps} from '@/components/ListRow';
import {FLOATING_SHADOW} from '@/constants/theme';
import {useIsTextLarge} from '@/hooks/useFontScale';

export type Prompt = Required<
  Pick<ListRowProps, 'icon' | 'title' | 'subtitle' | 'onPress'>
>;

export default function PromptCard({
  width,
  subtitle,
  ...prompt
}: Prompt & {width: number}) {
  const isTextLarge = useIsTextLarge();
  return (
    <View
      style={[FLOATING_SHADOW, {width}]}
      className="justify-center rounded-xl border border-border bg-surface px-4 py-1">
      <ListRow {...prompt} subtitle={isTextLarge ? undefined : subtitle} />
    </View>
  );
}
