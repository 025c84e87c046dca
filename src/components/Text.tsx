import {Text as NativeText, type TextProps} from 'react-native';

import {mergeClasses} from '@/utils/mergeClasses';

const VARIANT_CLASSES = {
  title: 'font-bold text-2xl',
  heading: 'font-bold text-lg',
  label: 'font-semibold text-base',
  body: 'text-base',
  caption: 'text-sm text-muted',
  footnote: 'text-xs text-muted',
};

export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export default function Text({variant = 'body', className, ...props}: Props) {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      // Unlike View, Text does not translate `aria-live` for TalkBack.
      accessibilityLiveRegion={props['aria-live'] ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(
        'font-normal text-text',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    />
  );
}
