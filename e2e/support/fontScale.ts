import type { Page } from '@playwright/test';

const DEFAULT_FONT_SIZE = 16;

interface ScalingProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: ScalingProps | null;
}

/** Sets the `fontScale` that `useWindowDimensions` reports, from the next viewport change on. */
export async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((fontSize) => {
    document.documentElement.style.fontSize = `${fontSize}px`;
  }, DEFAULT_FONT_SIZE * fontScale);
}

/**
 * Scales every mounted `Text` and `TextInput` as React Native does: the font size and the line
 * height grow, within `allowFontScaling` and `maxFontSizeMultiplier`, and no other length changes.
 * Returns a function that restores the sizes.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((scale) => {
    // react-native-web does not pass these props to the DOM. Nested text inherits them.
    function findProp<Name extends keyof ScalingProps>(element: Element, name: Name) {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
      let fiber = entry?.[1] as Fiber | null | undefined;
      while (fiber && fiber.memoizedProps?.[name] === undefined) fiber = fiber.return;
      return fiber?.memoizedProps?.[name];
    }

    function getScaledStyle(element: Element): Keyframe {
      const limit =
        findProp(element, 'allowFontScaling') === false
          ? 1
          : findProp(element, 'maxFontSizeMultiplier') || Infinity;
      const multiplier = Math.min(scale, limit);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `${parseFloat(fontSize) * multiplier}px`,
        lineHeight:
          lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * multiplier}px`,
      };
    }

    // Read all sizes before changing any, because nested text inherits from its parent.
    return Array.from(document.querySelectorAll('#root [dir="auto"], #root [dir="auto"] *'))
      .map((element) => ({ element, style: getScaledStyle(element) }))
      .map(({ element, style }) => element.animate(style, { fill: 'forwards' }));
  }, fontScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
