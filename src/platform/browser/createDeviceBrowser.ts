import type { AgentBrowserModule } from '../../../modules/agent-browser/src/AgentBrowserModule';
import type {
  Browser,
  BrowserSession,
  BrowserSupportStatus,
  SessionOptions,
} from '../../core/browser/Browser';
import type { Cryptography } from '../../core/device/DevicePlatform';
import { createNativeSession } from './createNativeSession';
import { runBrowserSelfTest, SELF_TEST_PROFILE_IDS } from './runBrowserSelfTest';

interface Dependencies {
  nativeModule: AgentBrowserModule;
  cryptography: Pick<Cryptography, 'createUuid'>;
}

export function createDeviceBrowser({ nativeModule, cryptography }: Dependencies): Browser {
  let selfTestResult: Promise<boolean> | undefined;

  function createUncheckedSession(options: SessionOptions): Promise<BrowserSession> {
    return createNativeSession(nativeModule, cryptography.createUuid(), options);
  }

  async function getSupportStatus(): Promise<BrowserSupportStatus> {
    const engineStatus = await nativeModule.getEngineStatus();
    if (engineStatus !== 'supported') return engineStatus;
    selfTestResult ??= runBrowserSelfTest({
      createSession: createUncheckedSession,
      loadHtml: (sessionId, html, baseUrl) => nativeModule.loadHtml(sessionId, html, baseUrl),
    });
    if (await selfTestResult) return 'supported';
    // A step can time out because the app was suspended, so only success is remembered.
    selfTestResult = undefined;
    return 'unsupported';
  }

  return {
    getSupportStatus,
    async createSession(options) {
      const status = await getSupportStatus();
      if (status !== 'supported') throw new Error(`Browser support status is ${status}`);
      return createUncheckedSession(options);
    },
    async listProfiles() {
      const selfTestIds = new Set<string>(SELF_TEST_PROFILE_IDS);
      return (await nativeModule.listProfiles()).filter((profileId) => !selfTestIds.has(profileId));
    },
    deleteProfile: (profileId) => nativeModule.deleteProfile(profileId),
    deleteSiteData: (profileId, domain) => nativeModule.deleteSiteData(profileId, domain),
  };
}
