import {createContext, use} from 'react';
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
// As in both systems' own text styles, headings grow less than body text.
const MAX_HEADING_FONT_SCALES = {title: 1.6, heading: 1.8};

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface Props extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export default function Text({variant = 'body', className, ...props}: Props) {
  const isHeading = variant === 'title' || variant === 'heading';
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    isHeading ? MAX_HEADING_FONT_SCALES[variant] : MAX_FONT_SCALE,
  );
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      // Unlike View, Text does not translate `aria-live` for TalkBack.
      accessibilityLiveRegion={props['aria-live'] ? 'polite' : undefined}
      maxFontSizeMultiplier={maxFontScale}
      className={mergeClasses(
        'font-normal text-text',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    />
  );
}
