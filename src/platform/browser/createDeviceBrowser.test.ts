import type { AgentBrowserModule } from '../../../modules/agent-browser/src/AgentBrowserModule';
import { createDeviceBrowser } from './createDeviceBrowser';
import { runBrowserSelfTest, SELF_TEST_PROFILE_IDS } from './runBrowserSelfTest';

jest.mock('./runBrowserSelfTest', () => ({
  ...jest.requireActual('./runBrowserSelfTest'),
  runBrowserSelfTest: jest.fn(),
}));

const OPTIONS = {
  profileId: 'profile',
  isolatedWorldScript: '',
  mainWorldScript: '',
  onEvent() {},
};

function createBrowser({ isSelfTestPassing = true, engineStatus = 'supported' } = {}) {
  jest.mocked(runBrowserSelfTest).mockReset().mockResolvedValue(isSelfTestPassing);
  const nativeModule = {
    getEngineStatus: async () => engineStatus,
    createSession: jest.fn(),
    addListener: jest.fn(),
    listProfiles: async () => [...SELF_TEST_PROFILE_IDS, 'profile'],
  };
  const browser = createDeviceBrowser({
    nativeModule: nativeModule as unknown as AgentBrowserModule,
    cryptography: { createUuid: () => 'session' },
  });
  return { browser, nativeModule };
}

test('reports an outdated engine', async () => {
  const { browser } = createBrowser({ engineStatus: 'webview_update_required' });

  expect(await browser.getSupportStatus()).toBe('webview_update_required');
});

test('refuses a session when the self-test fails', async () => {
  const { browser, nativeModule } = createBrowser({ isSelfTestPassing: false });

  await expect(browser.createSession(OPTIONS)).rejects.toThrow('unsupported');
  expect(nativeModule.createSession).not.toHaveBeenCalled();
});

test('runs a passing self-test once', async () => {
  const { browser } = createBrowser();

  await Promise.all([browser.getSupportStatus(), browser.createSession(OPTIONS)]);

  expect(runBrowserSelfTest).toHaveBeenCalledTimes(1);
});

test('repeats the self-test after a failure', async () => {
  const { browser } = createBrowser();
  jest.mocked(runBrowserSelfTest).mockResolvedValueOnce(false);
  await browser.getSupportStatus();

  expect(await browser.getSupportStatus()).toBe('supported');
});

test('delivers only the events of its own session', async () => {
  const { browser, nativeModule } = createBrowser();
  const onEvent = jest.fn();
  await browser.createSession({ ...OPTIONS, onEvent });
  const [, emitMessage] = nativeModule.addListener.mock.lastCall;

  emitMessage({ sessionId: 'other', event: { kind: 'popup', url: 'https://a.example' } });
  emitMessage({ sessionId: 'session', event: { kind: 'process_terminated' } });

  expect(onEvent.mock.calls).toEqual([[{ kind: 'process_terminated' }]]);
});

test('omits the self-test profiles from the list', async () => {
  expect(await createBrowser().browser.listProfiles()).toEqual(['profile']);
});
