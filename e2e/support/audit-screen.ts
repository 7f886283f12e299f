import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { expectText } from './user-actions';

/** Runs in the page. Finds what axe does not: targets under 44 points, and text cut off at the side. */
function findLayoutProblems(): string[] {
  const controls =
    'button, input, textarea, [role=tab], [role=checkbox], [role=radio], [role=switch]';
  return [...document.querySelectorAll(`${controls}, [dir=auto]`)]
    .filter((element) => element.checkVisibility() && !element.closest('.maplibregl-map'))
    .flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (element.matches(controls) && Math.min(width, height) < 44) return [`Too small: ${name}`];
      return left < -1 || right > innerWidth + 1 ? [`Overflows: ${name}`] : [];
    });
}

/** Audits the screen once it shows `expectedText`, and saves a screenshot among the test's results. */
export async function auditScreen(page: Page, expectedText: string): Promise<void> {
  await expectText(page, expectedText);
  await page.evaluate(() => document.fonts.ready);

  const testInfo = test.info();
  const path = testInfo.outputPath(`${String(testInfo.attachments.length).padStart(2, '0')}.png`);
  await page.screenshot({ path });
  testInfo.attachments.push({ name: expectedText, path, contentType: 'image/png' });

  if (await page.evaluate(() => !('axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ resultTypes: ['violations'] })`,
  );
  const problems = [
    ...violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`),
    ...(await page.evaluate(findLayoutProblems)),
  ];
  expect.soft(problems, `the screen that shows "${expectedText}"`).toEqual([]);
}
