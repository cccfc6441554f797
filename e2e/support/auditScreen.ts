import { expect, type Page } from '@playwright/test';

import { sizes } from '../../src/theme/geometry';

/** Fails the test, without stopping it, for each control or text that breaks an accessibility rule. */
export async function auditScreen(page: Page, name: string) {
  const violations = await page.evaluate(listViolations, sizes.touchTarget);
  expect.soft(violations, `violations in ${name}`).toEqual([]);
}

/** Runs in the page, so it can use nothing from this module. */
function listViolations(minTargetSize: number) {
  const roleSelector =
    'input, textarea, [role=button], [role=checkbox], [role=link], [role=radio], [role=switch], [role=tab]';
  // A Pressable is focusable even without a role. The role `presentation` marks a Modal's focus trap.
  const controlSelector = `${roleSelector}, [tabindex="0"]:not([role=presentation])`;
  const textSelector = '[dir=auto]';

  function findElements(selector: string) {
    return [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element =>
        element.checkVisibility() && !element.closest('.stand-in, dialog'),
    );
  }

  function isInHorizontalScroll(element: HTMLElement | null): boolean {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroll(element.parentElement))
    );
  }

  const violations: string[] = [];
  if (findElements(textSelector).length === 0) {
    violations.push('The screen has no text');
  }
  for (const control of findElements(controlSelector)) {
    const { ariaLabel, innerText, offsetWidth, offsetHeight } = control;
    const name = ariaLabel || innerText.trim();
    if (!name) {
      violations.push(`${control.outerHTML} has no accessible name`);
    }
    if (!control.matches(roleSelector)) {
      violations.push(`'${name}' has no role`);
    }
    if (Math.min(offsetWidth, offsetHeight) < minTargetSize) {
      violations.push(`'${name}' is only ${offsetWidth}x${offsetHeight}`);
    }
  }
  for (const element of findElements(`${controlSelector}, ${textSelector}`)) {
    const { left, right } = element.getBoundingClientRect();
    if ((left < 0 || right > innerWidth) && !isInHorizontalScroll(element)) {
      const name = element.ariaLabel || element.innerText;
      violations.push(`'${name}' overflows the window`);
    }
  }
  return violations;
}
