import { map } from 'rxjs';
import { z } from 'zod';
import { getSiteDomain } from '../browser/getSiteDomain';
import { createSerialQueue } from '../database/createSerialQueue';
import type { Database } from '../database/Database';
import { toRecord } from '../database/toRecord';
import type { Platform } from '../services/Platform';
import type { Setting, SettingsService } from '../settings/SettingsService';
import { getHostProtection } from './getHostProtection';
import type { SiteService } from './SiteService';
import type { SiteSession } from './SiteSession';

interface Dependencies {
  platform: Pick<Platform, 'browser' | 'clock' | 'cryptography'>;
  database: Database;
  settings: SettingsService;
}

/** An engine can empty a loaded profile, but deletes its container only in a later process. */
const retiredProfilesSetting: Setting<string[]> = {
  key: 'retiredProfileIds',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** Resolves once the erasures that an earlier process left unfinished are done. */
export async function createSiteService(dependencies: Dependencies): Promise<SiteService> {
  const { platform, database } = dependencies;
  const store = createSiteStore(dependencies);
  const eraser = createSiteEraser(dependencies, store);
  // A failed erasure stays scheduled for the next launch, and must not stop this one.
  await eraser.resumeErasures().catch(() => undefined);

  const getProtection: SiteService['getProtection'] = async (url) =>
    getHostProtection(new URL(url).hostname) ??
    (await store.findSite(getSiteDomain(url)))?.protection ??
    null;

  return {
    getProtection,
    eraseProtectedData: eraser.eraseProtectedData,
    signOut: eraser.signOut,
    observeSites: () =>
      database.site_sessions
        .find({ sort: [{ lastUsedAt: 'desc' }] })
        .$.pipe(map((documents) => documents.map(toRecord).map(addHostProtection))),
    findSite: (url) => store.findSite(getSiteDomain(url)),
    async getProfileId(url) {
      const changes = { lastUsedAt: platform.clock.getNow() };
      return (await store.saveSite(getSiteDomain(url), () => changes)).profileId;
    },
    updateSite: async (url, changes) =>
      void (await store.saveSite(getSiteDomain(url), () => changes)),
    async setMarkedProtected(domain, isMarked) {
      await store.saveSite(domain, () => ({ protection: isMarked ? 'marked' : null }));
      if (isMarked) await eraser.eraseFromAllProfiles(domain);
    },
    async recordVisit(profileId, url) {
      const owner = (await getProtection(url)) && (await store.findProfileOwner(profileId));
      const domain = getSiteDomain(url);
      if (!owner || owner.domainsToErase.includes(domain)) return;
      await store.saveSite(owner.id, (site) => ({
        domainsToErase: [...site.domainsToErase, domain],
      }));
    },
  };
}

function addHostProtection(site: SiteSession): SiteSession {
  return { ...site, protection: getHostProtection(site.id) ?? site.protection };
}

interface SiteStore {
  listSites(): Promise<SiteSession[]>;
  findSite(domain: string): Promise<SiteSession | null>;
  findProfileOwner(profileId: string): Promise<SiteSession | null>;
  /** Creates the record, with a new profile id, when it does not exist. */
  saveSite(
    domain: string,
    getChanges: (site: SiteSession) => Partial<SiteSession>,
  ): Promise<SiteSession>;
}

function createSiteStore({ platform, database }: Dependencies): SiteStore {
  const collection = database.site_sessions;
  const serializeWrite = createSerialQueue();
  const store: SiteStore = {
    listSites: async () => (await collection.find().exec()).map(toRecord),
    async findSite(domain) {
      const document = await collection.findOne(domain).exec();
      return document && toRecord(document);
    },
    findProfileOwner: async (profileId) =>
      (await store.listSites()).find((site) => site.profileId === profileId) ?? null,
    saveSite: (domain, getChanges) =>
      serializeWrite(async () => {
        const site = (await store.findSite(domain)) ?? {
          id: domain,
          profileId: platform.cryptography.createUuid(),
          protection: null,
          isSignedIn: false,
          hasProfileConsent: false,
          domainsToErase: [],
          lastUsedAt: platform.clock.getNow(),
        };
        return toRecord(await collection.upsert({ ...site, ...getChanges(site) }));
      }),
  };
  return store;
}

interface SiteEraser extends Pick<SiteService, 'eraseProtectedData' | 'signOut'> {
  eraseFromAllProfiles(domain: string): Promise<void>;
  resumeErasures(): Promise<void>;
}

function createSiteEraser(
  { platform: { browser, cryptography }, database, settings }: Dependencies,
  store: SiteStore,
): SiteEraser {
  async function retireProfile({ id, profileId }: SiteSession): Promise<void> {
    await browser.deleteProfile(profileId);
    await settings.updateSetting(retiredProfilesSetting, (ids) => [...ids, profileId]);
    const changes = { profileId: cryptography.createUuid(), isSignedIn: false, domainsToErase: [] };
    await store.saveSite(id, () => changes);
  }

  async function eraseDomains(site: SiteSession, domains: string[]): Promise<void> {
    if (domains.length === 0) return;
    if (domains.includes(site.id)) return retireProfile(site);
    for (const domain of domains) await browser.deleteSiteData(site.profileId, domain);
    await store.saveSite(site.id, ({ domainsToErase }) => ({
      domainsToErase: domainsToErase.filter((domain) => !domains.includes(domain)),
    }));
  }

  return {
    async eraseProtectedData(profileId) {
      const site = await store.findProfileOwner(profileId);
      if (site) await eraseDomains(site, site.domainsToErase);
    },
    async eraseFromAllProfiles(domain) {
      for (const site of await store.listSites()) await eraseDomains(site, [domain]);
    },
    async signOut(domain) {
      const site = await store.findSite(domain);
      if (!site) return;
      await retireProfile(site);
      if (site.protection) await store.saveSite(domain, () => ({ hasProfileConsent: false }));
      else await database.site_sessions.findOne(domain).remove();
    },
    async resumeErasures() {
      const retiredIds = await settings.getSetting(retiredProfilesSetting);
      for (const site of await store.listSites()) await eraseDomains(site, site.domainsToErase);
      for (const profileId of retiredIds) {
        await browser.deleteProfile(profileId);
        await settings.updateSetting(retiredProfilesSetting, (ids) =>
          ids.filter((id) => id !== profileId),
        );
      }
    },
  };
}
