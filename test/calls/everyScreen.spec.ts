import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '../support/fixtures';
import { stillness, tour } from '../support/tour';

/** Controls that are under 44 points, or that reach past the side of the screen. */
function awkwardControls() {
  const controls = document.querySelectorAll(
    'input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]',
  );
  return [...controls]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => {
      const { width, height, right } = control.getBoundingClientRect();
      return Math.min(width, height) < 43.5 || right > innerWidth + 0.5;
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const [colorScheme, viewport] of [
  ['light', { width: 390, height: 844 }],
  ['dark', { width: 320, height: 568 }],
]) {
  test(`every screen is accessible, ${colorScheme} at ${viewport.width} points`, async ({
    company,
    customer,
    phoneOf,
  }) => {
    test.slow();
    const app = await phoneOf(undefined, { colorScheme, viewport });
    await tour(app, company, customer, async (name) => {
      await stillness(app);
      const { violations } = await new AxeBuilder({ page: app.page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 150)}`),
          name,
        )
        .toEqual([]);
      expect.soft(await app.page.evaluate(awkwardControls), name).toEqual([]);
    });
  });
}
