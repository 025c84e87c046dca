import {Dimensions, type TextProps} from 'react-native';

// react-native-web gives each outermost Text and each TextInput a `dir`, and makes a nested Text a span.
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web omits the scaling props from the DOM, so only React's tree has them. */
function getMaxFontScale(element: Element): number {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  let fiber = hostFiber?.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const {allowFontScaling, maxFontSizeMultiplier} = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Applies a phone's text size setting, which react-native-web ignores. It scales linearly, as iOS does. */
export class FontScaleEmulator {
  fontScale = 1;
  // An animation overrides an inline style without changing the attributes that React manages.
  private overrides: Animation[] = [];

  /** Construct it before the app mounts, so that its Dimensions listener runs first. */
  constructor() {
    Dimensions.addEventListener('change', ({window}) => {
      window.fontScale = this.fontScale;
    });
    new MutationObserver(() => this.scaleText()).observe(document.body, {
      subtree: true,
      childList: true,
    });
  }

  setFontScale(fontScale: number) {
    this.fontScale = fontScale;
    window.visualViewport?.dispatchEvent(new Event('resize'));
    this.scaleText();
  }

  private scaleText() {
    this.overrides.splice(0).forEach(override => override.cancel());
    if (this.fontScale === 1) {
      return;
    }
    const scaleLength = (length: string, scale: number) =>
      length.endsWith('px') ? `${parseFloat(length) * scale}px` : length;
    // All sizes are read before any is set, because a nested Text inherits them.
    this.overrides = [...document.querySelectorAll(TEXT_SELECTOR)]
      .map(element => {
        const scale = Math.min(this.fontScale, getMaxFontScale(element));
        const style = getComputedStyle(element);
        const keyframe = {
          fontSize: scaleLength(style.fontSize, scale),
          lineHeight: scaleLength(style.lineHeight, scale),
        };
        return {element, keyframe};
      })
      .map(({element, keyframe}) =>
        element.animate(keyframe, {fill: 'forwards'}),
      );
  }
}
