import {useSetAtom} from 'jotai';
import XIcon from 'lucide-react-native/icons/x';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';

import FontScaleLimit from '@/components/FontScaleLimit';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';

import {selectionAtom} from '../atoms';

interface Props {
  title: string;
  /** Shown instead of the title. */
  header?: ReactNode;
}

export default function SheetContent({
  title,
  header,
  children,
}: PropsWithChildren<Props>) {
  const setSelection = useSetAtom(selectionAtom);
  return (
    <View role="dialog" aria-label={title} className="gap-3 px-5 pb-4">
      <View className="-mr-2 flex-row items-center gap-1">
        <FontScaleLimit>
          {header ?? (
            <Text variant="heading" className="flex-1 text-xl">
              {title}
            </Text>
          )}
        </FontScaleLimit>
        <IconButton
          icon={XIcon}
          label="Close"
          onPress={() => setSelection(null)}
        />
      </View>
      {children}
    </View>
  );
}
