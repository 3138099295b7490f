import type { Page } from '@playwright/test';

/** Lists the app's controls that lack a role, a name or 44 pt, and content wider than its space. */
export function findAppViolations(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const MIN_TARGET_SIZE = 44;
    const TOLERANCE = 1;
    const NATIVE_CONTROLS = 'a[href], button, input, select, textarea';
    const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
    const CONTROLS = [
      NATIVE_CONTROLS,
      // The focus traps of react-native-web's Modal have no role on purpose.
      '[tabindex="0"]:not([role="none"], [role="presentation"])',
      ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
    ].join();

    function queryVisible(selector: string): HTMLElement[] {
      return Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'),
      );
    }

    function getName(element: HTMLElement): string {
      return (element.ariaLabel ?? element.innerText).replace(/\s+/g, ' ').trim().slice(0, 50);
    }

    function isInHorizontalScroller(element: HTMLElement | null): boolean {
      if (!element) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      const isScroller = overflowX === 'auto' && overflowY === 'hidden';
      return isScroller || isInHorizontalScroller(element.parentElement);
    }

    function getControlViolation(control: HTMLElement): string | undefined {
      const { width, height } = control.getBoundingClientRect();
      if (!control.role && !control.matches(NATIVE_CONTROLS)) return 'has no role';
      if (!getName(control)) return 'has no label';
      // WCAG exempts a link within a sentence from the minimum size.
      if (getComputedStyle(control).display === 'inline') return undefined;
      return Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE
        ? `is ${Math.round(width)} by ${Math.round(height)} pt`
        : undefined;
    }

    function getOverflowViolation(element: HTMLElement): string | undefined {
      if (isInHorizontalScroller(element)) return undefined;
      const { left, right } = element.getBoundingClientRect();
      if (left < -TOLERANCE || right > innerWidth + TOLERANCE) return 'overflows the screen';
      const parentRight = element.parentElement!.getBoundingClientRect().right;
      const isText = element.dir === 'auto' && !element.matches(NATIVE_CONTROLS);
      return isText && right > parentRight + TOLERANCE ? 'overflows its parent' : undefined;
    }

    function listViolations(selector: string, getViolation: typeof getControlViolation) {
      return queryVisible(selector).flatMap((element) => {
        const violation = getViolation(element);
        return violation ? [`${element.localName} "${getName(element)}" ${violation}`] : [];
      });
    }

    return [
      ...listViolations(CONTROLS, getControlViolation),
      ...listViolations(`${CONTROLS}, [dir="auto"]`, getOverflowViolation),
    ];
  });
}

/** Lists horizontal overflow. The flow tests check the controls of web pages with axe. */
export async function findWebPageViolations(page: Page): Promise<string[]> {
  const overflow = await page.evaluate(() => document.documentElement.scrollWidth - innerWidth);
  return overflow > 0 ? [`the page overflows the screen by ${overflow} px`] : [];
}
