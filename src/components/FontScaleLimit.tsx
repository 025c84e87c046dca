import type {PropsWithChildren} from 'react';

import {MaxFontScaleContext} from './Text';

// The largest size before iOS's accessibility sizes.
const LIMITED_FONT_SCALE = 1.35;

/** Wraps a bar or overlay that cannot scroll, so that enlarged text leaves room for the content. */
export default function FontScaleLimit({children}: PropsWithChildren) {
  return (
    <MaxFontScaleContext value={LIMITED_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}
