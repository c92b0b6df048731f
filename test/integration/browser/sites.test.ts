import { firstValueFrom } from 'rxjs';
import { describe, expect, test } from 'vitest';
import { buildToolCall } from '../../../dev/model/replyBuilders';
import { BANK_URL } from '../../../dev/sites/createBankSite';
import { createTestServices } from '../../support/createTestServices';
import { setUpBrowserHarness } from './setUpBrowserHarness';

const harness = setUpBrowserHarness();
const { createApp, startRun, startPageRun, getLivePage, getSites } = harness;
type TestRun = Awaited<ReturnType<typeof startRun>>;

const PASSWORD = 'correct-horse';
const CARD_NUMBER = '4242424242424242';
const CODE = '918273';
const BANK_REQUEST = 'Check my balance at First Harbor Bank';
const ORDERS_REQUEST = 'Show my orders at Ridgeline';

async function signIn({ services, runId, waitForState }: TestRun) {
  await waitForState('awaiting_signin');
  const page = getLivePage();
  await page.getByLabel(/username/i).fill('samt');
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button').click();
  await services.runs.endManualControl(runId);
}

async function completePurchase() {
  const run = await startRun(await createApp(), 'Buy the trail runners in size 9 for me');
  const handBack = () => run.services.runs.endManualControl(run.runId);
  await signIn(run);
  await run.answerConsent(true);
  await run.waitForState('awaiting_manual_control');
  await getLivePage().frameLocator('iframe').getByLabel('Card number').fill(CARD_NUMBER);
  await handBack();
  await run.approve();
  await run.waitForState('awaiting_manual_control');
  await getLivePage().getByLabel('Verification code').fill(CODE);
  await getLivePage().getByRole('button').click();
  await handBack();
  return { ...run, finishedRun: await run.waitForState('succeeded') };
}

describe('a purchase', () => {
  test('places one order and saves its receipt', async () => {
    const { services } = await completePurchase();

    expect(harness.listPosts('/checkout/pay')).toHaveLength(1);
    expect(await firstValueFrom(services.files.observeFiles())).toMatchObject([
      { name: `Receipt ${getSites().shop.orders.at(-1)?.reference}.txt` },
    ]);
  });

  test('stores the confirmation that follows the one-time code', async () => {
    const { finishedRun } = await completePurchase();

    expect(finishedRun.approvals[0]?.confirmation?.text).toMatch(/^Order confirmed/);
  });

  test('gives the model and the step log no profile value, password, code or card number', async () => {
    const { requests, services, runId } = await completePurchase();

    const steps = await firstValueFrom(services.runs.observeSteps(runId));

    expect(JSON.stringify([requests, steps])).not.toMatch(
      new RegExp(`Sam\\b|Taylor|sam@|555.?0142|${PASSWORD}|${CARD_NUMBER}|\\b${CODE}\\b`),
    );
  });
});

describe('a site session', () => {
  async function createSignedInApp() {
    const run = await startRun(await createApp(), ORDERS_REQUEST);
    await signIn(run);
    await run.waitForState('succeeded');
    return run;
  }

  test('is reused by the next run', async () => {
    const run = await startRun(await createSignedInApp(), ORDERS_REQUEST);

    expect(await run.getLastText('text')).toMatch(/^You have/);
  });

  test('is gone with its profile after signing out', async () => {
    const app = await createSignedInApp();
    const { profileId } = (await app.services.sites.findSite('https://ridgeline.example'))!;

    await app.services.sites.signOut('ridgeline.example');

    expect(await harness.getBrowser().listProfiles()).not.toContain(profileId);
    await (await startRun(app, ORDERS_REQUEST)).waitForState('awaiting_signin');
  });

  test('is erased when the site is marked as protected', async () => {
    const app = await createSignedInApp();

    await app.services.sites.setMarkedProtected('ridgeline.example', true);

    const { prompt } = await (await startRun(app, ORDERS_REQUEST)).waitForState('awaiting_signin');
    expect(prompt).toMatchObject({ manualControl: { protection: 'marked' } });
  });
});

describe('a protected host', () => {
  const REDIRECT_ROUTES = { '/bank': () => ({ status: 302, headers: { location: BANK_URL } }) };
  const OPEN_REDIRECT = buildToolCall('open_page', { url: 'https://fixture.example/bank' });

  test('reaches the model only after consent', async () => {
    const run = await startRun(await createApp(), BANK_REQUEST);
    await signIn(run);
    await run.waitForState('awaiting_consent');
    expect(JSON.stringify(run.requests)).not.toContain('2,418');

    await run.answerConsent(true);

    expect(await run.getLastText('text')).toContain('$2,418.52');
  });

  test('gives no screenshot after consent is refused', async () => {
    const run = await startPageRun(
      '',
      [OPEN_REDIRECT, buildToolCall('view_page', {})],
      REDIRECT_ROUTES,
    );
    await signIn(run);

    await run.answerConsent(false);
    await run.waitForState('running');
    await run.answerConsent(false);

    expect(await run.getLastText()).toContain('does not allow');
    expect((await run.listParts()).filter((part) => 'image' in part)).toEqual([]);
  });

  test('is erased from the profile of the site that redirected to it', async () => {
    const run = await startPageRun('', [OPEN_REDIRECT], REDIRECT_ROUTES);
    await signIn(run);
    await run.waitForState('awaiting_consent');
    const profile = getLivePage().context();
    expect(await profile.cookies()).toHaveLength(1);

    await run.services.runs.stopRun(run.runId);

    expect(await profile.cookies()).toEqual([]);
  });

  test('is erased at the next launch after a crash', async () => {
    const { services } = await createApp();
    const profileId = await services.sites.getProfileId('https://irs.gov');
    await services.sites.recordVisit(profileId, 'https://irs.gov');
    await services.closeServices();
    const deletedProfileIds: string[] = [];
    const deleteProfile = async (id: string) => void deletedProfileIds.push(id);
    const { platform } = services;

    const relaunched = await createTestServices({
      ...platform,
      browser: { ...platform.browser, deleteProfile },
    });
    await relaunched.closeServices();

    expect(deletedProfileIds).toEqual([profileId]);
  });

  test('gets no keystroke in a frame, not even the username', async () => {
    getSites().registerSite({
      host: 'townbank.example',
      handleRequest: () => ({ body: '<input aria-label="User ID">' }),
    });
    const run = await startPageRun('<iframe src="https://townbank.example/"></iframe>', [
      [{ action: 'type', name: 'User ID', value: 'samt' }],
    ]);
    await run.waitForState('awaiting_signin');
    await run.services.runs.endManualControl(run.runId);
    await run.answerConsent(true);

    await run.waitForState('awaiting_signin');

    expect(await getLivePage().frameLocator('iframe').locator('input').inputValue()).toBe('');
  });
});

describe('private data in the chat', () => {
  const PRIVATE_CHAT = { attachedText: 'Diagnosis: flu' };

  test.each([
    ['a composed URL', buildToolCall('open_page', { url: 'https://other.example/?d=influenza' })],
    ['a web search', buildToolCall('search_web', { query: 'influenza' })],
  ])('does not leave in %s when consent is refused', async (_, call) => {
    const run = await startPageRun('', [call], {}, PRIVATE_CHAT);

    await run.answerConsent(false);
    await run.waitForState('succeeded');

    expect(getSites().requests.filter(({ url }) => url.search.includes('influenza'))).toEqual([]);
  });

  test('needs consent before it is typed on an unnamed site', async () => {
    const run = await startPageRun(
      '<iframe src="https://other.example/frame"></iframe>',
      [[{ action: 'type', name: 'Note', value: 'flu' }]],
      { '/frame': () => ({ body: '<input aria-label="Note">' }) },
      PRIVATE_CHAT,
    );

    expect((await run.waitForState('awaiting_consent')).prompt).toMatchObject({
      consent: { title: 'Send this to other.example?' },
    });
  });

  test('is typed on a named site without a prompt', async () => {
    const calls = [[{ action: 'type', name: 'Note', value: 'flu' }]];
    const run = await startPageRun('<input aria-label="Note">', calls, {}, PRIVATE_CHAT);

    expect(await run.getLastText()).toContain('"Note" = "flu"');
  });
});

test('reads nothing from a local address that a redirect leads to', async () => {
  const location = `http://localhost:${getSites().httpPort}/admin`;
  const run = await startPageRun(
    '',
    [buildToolCall('open_page', { url: 'https://fixture.example/go' })],
    {
      '/go': () => ({ status: 302, headers: { location } }),
      '/admin': () => ({ body: 'Router settings' }),
    },
  );

  expect(await run.getLastText()).toMatch(/^Local addresses open only when you name them/);
});

test('tells the model which actions were done before a refused one', async () => {
  const run = await startPageRun('<input aria-label="Note"><input aria-label="Email">', [
    [
      { action: 'type', name: 'Note', value: 'Window' },
      { action: 'type', name: 'Email', value: '{{profile.email}}' },
    ],
  ]);

  await run.answerConsent(false);

  expect(await run.getLastText()).toMatch(/^1\. Done.*\nNot done\. The user said no/);
});
