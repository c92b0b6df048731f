import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { createNodeSqliteDriver } from '../../dev/fakes/createNodeSqliteDriver';
import { createScriptedProviderFetch } from '../../dev/model/createScriptedProviderFetch';
import { createServices } from '../../src/app/createServices';
import type { Browser } from '../../src/core/browser/Browser';
import type { ModelBackend } from '../../src/core/models/ModelBackend';
import type { Platform } from '../../src/core/services/Platform';
import type { Services } from '../../src/core/services/Services';

export type TestPlatform = Platform & FakeDevice;
export type TestServices = Services & { platform: TestPlatform };

const unsupportedBrowser: Browser = {
  getSupportStatus: async () => 'unsupported',
  createSession: () => Promise.reject(new Error('Pass a browser to createTestServices')),
  listProfiles: async () => [],
  deleteProfile: async () => undefined,
  deleteSiteData: async () => undefined,
};

export function createTestPlatform(overrides: Partial<Platform> = {}): TestPlatform {
  return {
    ...createFakeDevice({ fetch: createScriptedProviderFetch() }),
    sqlite: createNodeSqliteDriver(),
    browser: unsupportedBrowser,
    ...overrides,
  } as TestPlatform;
}

/**
 * Returns the app's services on real SQLite, with fakes and the scripted provider. Pass an earlier
 * `platform` as `overrides` to restart on the same data. The caller must call `closeServices`.
 */
export async function createTestServices(
  overrides: Partial<Platform> = {},
  options: { modelBackend?: ModelBackend } = {},
): Promise<TestServices> {
  const platform = createTestPlatform(overrides);
  return { ...(await createServices(platform, options)), platform };
}

/** Adds and tests a Gemini provider, so that `models.findModel(null)` returns a model. */
export async function connectTestProvider(services: Services, apiKey = 'test-key'): Promise<void> {
  const provider = await services.providers.saveProvider({ kind: 'gemini', apiKey });
  await services.providers.testProvider(provider.id);
}
