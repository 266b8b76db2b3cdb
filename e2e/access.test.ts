import { button, expect, heading, newEmail, openApp, test } from './support';
import { accessFaults, cutOffText } from './support/access';
import { readList } from './support/lists';
import { tour } from './support/tour';

test.describe.configure({ mode: 'parallel', timeout: 400_000 });
test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Checks each screen, and leaves a picture of it in test-results. */
async function faultsOnTour(page, server, check) {
  const faults = [];
  let stops = 0;
  await tour(page, server, async (name) => {
    await page.screenshot({
      path: test.info().outputPath(`${String(++stops).padStart(2, '0')} ${name}.png`),
    });
    faults.push(...(await check(page)).map((fault) => `${name}: ${fault}`));
  });
  return faults;
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on any screen, ${colorScheme}`, async ({ page, server }) => {
    await page.emulateMedia({ colorScheme });
    expect(await faultsOnTour(page, server, accessFaults)).toEqual([]);
  });
}

test('no text is cut off at 200% on a screen 320 wide', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () => (document.documentElement.style.fontSize = '200%')),
  );
  expect(await faultsOnTour(page, server, cutOffText)).toEqual([]);
});

async function tabTo(page, target) {
  await target.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`Tab never reached ${target}`);
}

test('the core job can be done by keyboard alone', async ({ page, server }) => {
  const use = async (target, key = 'Enter') => {
    await tabTo(page, target);
    await page.keyboard.press(key, { delay: 50 });
  };
  await page.clock.install();
  await page.goto(server.url);
  await tabTo(page, page.getByLabel('E-mail address'));
  await page.keyboard.type(`${newEmail()}\n`);
  await tabTo(page, page.getByLabel('Sign-in code'));
  await page.keyboard.type('123456');

  await use(page.getByRole('checkbox', { name: 'Bodyweight only' }), 'Space');
  await use(button(page, 'Next'));
  await use(page.getByRole('radio', { name: '5 minutes', exact: true }), 'Space');
  await use(button(page, 'Next'));
  await use(page.getByRole('radio', { name: 'At home' }), 'ArrowDown');
  await expect(page.getByRole('radio', { name: 'In a chair' })).toBeChecked();
  await use(page.getByRole('checkbox', { name: 'Balance' }), 'Space');
  await use(button(page, 'Save and see my workouts'));

  await use(button(page, /^Start /).first());
  await use(button(page, 'Pause'), 'Space');
  await use(button(page, 'Resume'), 'Space');
  await page.clock.fastForward('07:00');
  await expect(heading(page, 'Workout complete')).toBeVisible();
  await use(button(page, 'Save'));
  await use(button(page, 'See progress'));
  await expect(page.getByRole('group', { name: 'Workouts: 1' })).toBeVisible();
});

test('Tab follows a long list in the order of the screen', async ({ page, server }) => {
  await openApp(page, await server.member(), '/library');
  const expected = await readList(page, 'exercise-row', 25);
  await page.reload();
  await tabTo(page, button(page, expected[0]));
  for (const sentence of expected.slice(1)) {
    await button(page, sentence).waitFor();
    await page.keyboard.press('Tab');
    await expect(button(page, sentence)).toBeFocused();
  }
});
