import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails the test, without stopping it, if axe finds a serious or critical violation on `page`. */
export async function expectAccessible(page: Page, screenName: string) {
  // A phone page has no frames, and the legacy mode opens no second page to merge their results.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const findings = violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
  expect.soft(findings, `accessibility violations on ${screenName}`).toEqual([]);
}
