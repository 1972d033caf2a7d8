import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** axe has no rule for this. */
const groupsWithoutOneTabStop = (page: Page) =>
  page.getByRole('radio').evaluateAll((radios) => {
    const groups = new Set(radios.map((radio) => radio.closest('[role=radiogroup]')));
    return [...groups]
      .filter((group) => group?.querySelectorAll('[role=radio][tabindex="0"]').length !== 1)
      .map((group) => `not one Tab stop: ${group?.ariaLabel ?? 'radios with no group'}`);
  });

/** What axe finds, by all of its rules or those given, and each radio group that is not one Tab stop. */
export async function violations(page: Page, rules?: string[]) {
  const axe = new AxeBuilder({ page });
  const found = await (rules ? axe.withRules(rules) : axe).analyze();
  return [
    ...found.violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
    ...(await groupsWithoutOneTabStop(page)),
  ];
}
