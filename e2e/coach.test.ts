import type { Page } from '@playwright/test';
import { accessFaults } from './support/access';
import {
  bodyOf,
  button,
  CANNED_ADVICE,
  expect,
  FAILURES,
  heading,
  openApp,
  startMockModel,
  startServer,
  test as base,
  type MockModel,
  type TestServer,
} from './support';

const CONTACTS = { emergency_number: '999', crisis_name: 'Help Line', crisis_number: '0800 000' };
const [, modelIsLoading] = FAILURES[0]!;

/** An operator's server, with a model and help numbers of its own. */
const test = base.extend<{ model: MockModel; modelServer: TestServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  model: async ({}, use) => {
    const model = await startMockModel();
    await use(model);
    await model.stop();
  },
  modelServer: async ({ model }, use) => {
    const env = { LLM_URL: model.url, HELP_CONTACTS: JSON.stringify(CONTACTS) };
    const server = await startServer({ database: 'pglite', starterLibrary: true, env });
    await use(server);
    await server.stop();
  },
});

const options = (page: Page) => page.getByTestId('workout-option');
const messages = (page: Page) => page.getByTestId('coach-message');
const goal = (page: Page) => page.getByLabel('Goal (optional)');
const question = (page: Page) => page.getByLabel('Question');
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([inert] *)'));
const helpButton = (page: Page) => button(page, 'Get help now').and(page.locator(':not([inert] *)')).first();

async function ask(page: Page, text: string) {
  await question(page).fill(text);
  await button(page, 'Send').click();
}

test('Acceptance check 7: with an unknown id from the model, the options show only library exercises', async ({
  page,
  model,
  modelServer,
}) => {
  const member = await modelServer.member();
  const library = bodyOf(await member.get('/catalogue')).exercises.map(
    ({ title }: { title: string }) => title,
  );
  await openApp(page, member);
  await button(page, 'In a chair today').click();
  await button(page, 'Generate a workout').click();

  model.behave(modelIsLoading);
  await goal(page).fill('Tie my shoes');
  await button(page, 'Generate').click();
  await expect(page.getByRole('alert')).toHaveText("Couldn't build workouts right now. Try again.");
  await expect(goal(page)).toHaveValue('Tie my shoes');

  model.reset();
  await button(page, 'Generate').click();
  await expect(options(page)).toHaveCount(3);
  await expect(shown(page, 'Written by an AI model')).toBeInViewport();
  for (const option of await options(page).all()) {
    await option.getByRole('button', { name: 'Show each step' }).click();
    const steps = option.getByText(/^\d+\. /);
    await expect(steps).toHaveCount(8);
    const titles = (await steps.allTextContents()).map((step) => step.replace(/^\d+\. /, ''));
    expect(library).toEqual(expect.arrayContaining(titles));
    await expect(option.getByText('Seated', { exact: true })).toBeVisible();
  }
  await expect(shown(page, 'no longer in the library')).toBeHidden();
});

test('with no model, an option is built from the ranking, saved once, and started', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await openApp(page, member);
  await button(page, 'Generate a workout').click();
  await goal(page).fill('x'.repeat(201));
  await button(page, 'Generate').click();
  await expect(page.getByRole('alert')).toHaveText('Goal can have at most 200 characters.');
  await goal(page).fill('Looser shoulders, no squats');
  await button(page, 'Generate').click();
  await expect(shown(page, 'No AI model is connected')).toBeVisible();
  await expect(options(page).first()).toContainText('Shoulder');
  expect(await accessFaults(page)).toEqual([]);

  const title = await options(page).first().getByRole('heading').innerText();
  await options(page).first().getByRole('button', { name: 'Save' }).click();
  await expect(options(page).first()).toContainText('Saved.');
  await button(page, 'Back').click();
  await button(page, 'Generate a workout').click();
  await expect(goal(page)).toHaveValue('Looser shoulders, no squats');
  await expect(button(page, 'Save')).toHaveCount(2);
  expect(bodyOf(await member.get('/routines/mine')).items).toMatchObject([
    { title, source: 'generated', goal_text: 'Looser shoulders, no squats' },
  ]);
  await options(page).nth(1).getByRole('button', { name: 'Start' }).click();
  await expect(button(page, 'Pause')).toBeVisible();
});

test('the coach answers, keeps a question that failed, and keeps its history until cleared', async ({
  page,
  model,
  modelServer,
}) => {
  const member = await modelServer.member();
  for (let number = 1; number <= 11; number++) await member.post('/coach', { message: `Old ${number}` });
  await openApp(page, member);
  await button(page, 'AI Coach').click();
  await expect(messages(page)).toHaveCount(20);
  await expect(shown(page, 'Old 11')).toBeInViewport();
  await expect(shown(page, 'This is not medical advice.')).toBeInViewport();

  model.behave(modelIsLoading);
  await ask(page, 'How <i>often</i>?');
  await expect(shown(page, "The coach couldn't answer right now. Try again.")).toBeInViewport();
  await expect(question(page)).toHaveValue('How <i>often</i>?');
  model.reset();
  await button(page, 'Send').click();
  await expect(question(page)).toHaveValue('');
  await expect(messages(page).nth(20)).toHaveText('YouHow <i>often</i>?');
  await expect(messages(page).last()).toHaveText(`Coach (AI model)${CANNED_ADVICE}`);
  await expect(messages(page).last()).toBeInViewport();

  expect(await accessFaults(page)).toEqual([]);

  await button(page, 'Show earlier messages').click();
  await expect(messages(page)).toHaveCount(24);
  await button(page, 'Clear history').click();
  await button(page, 'Clear it').click();
  await expect(shown(page, 'Ask about exercise')).toBeVisible();
  expect(bodyOf(await member.get('/coach')).items).toEqual([]);
});

test('with no model the coach points to exercises, an emergency gets the numbers, and the limit is explained', async ({
  page,
  server,
}) => {
  const member = await server.member();
  await openApp(page, member, '/coach');
  await ask(page, 'What helps with stiff hips?');
  await expect(messages(page).last()).toContainText('No AI model is connected');
  await expect(button(page, /^Hip Circles:/)).toBeVisible();

  for (let count = 1; count < 30; count++) await member.post('/coach', { message: 'More?' });
  await ask(page, 'One more?');
  await expect(page.getByRole('alert')).toContainText("You've used today's 30 coach questions.");
  await ask(page, 'I don’t want to be here anymore');
  await expect(messages(page).last()).toContainText('Veterans Crisis Line: call 988');
  await expect(messages(page).last()).toBeInViewport({ ratio: 0.9 });

  await messages(page).last().getByRole('button', { name: 'Get help now' }).click();
  for (const name of ['Call 911', 'Call 988, then press 1', 'Text 838255'])
    await expect(button(page, name)).toBeInViewport();
});

test("offline, both screens say so and keep what was typed, and the operator's numbers are at hand", async ({
  page,
  context,
  modelServer,
}) => {
  const helpFetched = page.waitForResponse('**/help');
  await openApp(page, await modelServer.member());
  await helpFetched;
  await heading(page, 'Fits you').waitFor();
  await button(page, 'Generate a workout').click();
  await goal(page).fill('Steadier on stairs');
  await context.setOffline(true);
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Generate')).toBeDisabled();
  await button(page, 'Back').click();

  await button(page, 'AI Coach').click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await question(page).fill('My chest hurts');
  await expect(shown(page, 'call emergency services on 999')).toBeInViewport();
  await helpButton(page).click();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText(['', 'Call 999', 'Call 0800 000']);
  await button(page, 'Close').click();

  await context.setOffline(false);
  await button(page, 'Send').click();
  await expect(messages(page).last()).toContainText('Safety message');
  await button(page, 'Back').click();
  await button(page, 'Generate a workout').click();
  await expect(goal(page)).toHaveValue('Steadier on stairs');
});

test('at 320 wide with 200% text, nothing spills sideways and the controls are in reach', async ({
  page,
  server,
}) => {
  const member = await server.member({ display_name: 'W'.repeat(30) });
  await page.setViewportSize({ width: 320, height: 568 });
  const open = async (path: string) => {
    await openApp(page, member, path);
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
  };
  const spilling = () =>
    page
      .locator('[role=main] *:not([inert] *), [role=dialog] *')
      .evaluateAll((all) =>
        all.filter((part) => part.getBoundingClientRect().right > 321).map((part) => part.textContent),
      );

  await open('/generate');
  await button(page, 'Generate').click();
  await expect(heading(page, '3 workouts for you')).toBeInViewport();
  await button(page, 'Show each step').first().click();
  expect(await spilling()).toEqual([]);

  await open('/coach');
  await question(page).fill('What about my neck? '.repeat(50));
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await ask(page, 'I fainted');
  await expect(shown(page, 'Safety message')).toBeInViewport();
  expect(await spilling()).toEqual([]);

  await open('/profile');
  await button(page, /^Display name/).click();
  await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
  await button(page, 'Close').click();
  await helpButton(page).click();
  await expect(button(page, 'Call 911')).toBeInViewport();
  expect(await spilling()).toEqual([]);
});
