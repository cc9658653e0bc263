import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

const FADE_DURATION_MS = 400;

/** Saves a screenshot under test-results/screens, and fails the test on a serious accessibility violation. */
export async function auditScreen({ page }, name) {
  await page.waitForTimeout(FADE_DURATION_MS);
  const variant = test.info().titlePath[1].replaceAll(/\W+/g, "-");
  await page.screenshot({ path: `test-results/screens/${variant}/${name}.png` });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ""}`));
  expect.soft(seriousViolations, `accessibility of ${name}`).toEqual([]);
}
