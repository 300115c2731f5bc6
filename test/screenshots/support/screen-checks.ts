import type { Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;
const OVERFLOW_TOLERANCE_PX = 1;

/** Returns the opening tag of each control in the accessibility tree whose name is blank. */
export function findUnnamedControls(page: Page): Promise<string[]> {
  return CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^\s*$/ }))
    .reduce((union, locator) => union.or(locator))
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls.map((control) => (control.cloneNode() as Element).outerHTML),
    );
}

/** Returns each visible text that crosses the left or right edge of the window. */
export function findOverflowingTexts(page: Page): Promise<string[]> {
  return page.evaluate((tolerancePx) => {
    function isInHorizontalScroller(element: Element | null): boolean {
      if (!element) return false;
      const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
      return (
        isScroller || element.id === 'map-view' || isInHorizontalScroller(element.parentElement)
      );
    }

    function getTextBounds(element: Element): DOMRect {
      const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
      if (isTruncated) return element.getBoundingClientRect();
      const range = document.createRange();
      range.selectNodeContents(element);
      return range.getBoundingClientRect();
    }

    // react-native-web sets dir="auto" on every outermost Text.
    return [...document.querySelectorAll('[dir="auto"], svg text')]
      .filter((element) => {
        const { left, right } = getTextBounds(element);
        return left < -tolerancePx || right > window.innerWidth + tolerancePx;
      })
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .filter((element) => !isInHorizontalScroller(element))
      .map((element) => element.textContent);
  }, OVERFLOW_TOLERANCE_PX);
}
