import type { AuditLog } from '../audit/AuditLog';
import type { Platform } from '../services/Platform';
import type { SiteService } from '../sites/SiteService';
import { openPageDriver, type PageDriverOptions } from './driver/openPageDriver';
import type { PageDriver } from './driver/PageDriver';

export interface OpenPageOptions extends Pick<PageDriverOptions, 'onEvent' | 'answerDialog'> {
  /** For the audit log, in the user's words, such as "Check a price". */
  purpose: string;
  runId?: string;
}

export interface PageOpener {
  getProfileId: SiteService['getProfileId'];
  /** Returns a driver in the profile of `url`. The caller loads the URL and closes the page. */
  createDriver(url: string, options: OpenPageOptions): Promise<PageDriver>;
}

/** The one way to a web page, with or without a run. It records each host that a page visits. */
export function createPageOpener(dependencies: {
  platform: Pick<Platform, 'browser' | 'clock'>;
  auditLog: AuditLog;
  sites: SiteService;
}): PageOpener {
  const { platform, auditLog, sites } = dependencies;
  const { getProfileId } = sites;
  return {
    getProfileId,
    async createDriver(url, { purpose, runId, onEvent, answerDialog }) {
      const recordedHosts = new Set<string>();
      const auditWrites: Promise<unknown>[] = [];
      function recordVisit(visitedUrl: string): void {
        const recipient = new URL(visitedUrl).hostname;
        if (!recipient || recordedHosts.has(recipient)) return;
        recordedHosts.add(recipient);
        const event = { recipient, purpose, dataKinds: ['Page address'], ...(runId && { runId }) };
        const write = auditLog.recordEvent({ recipientKind: 'site', ...event });
        // `closePage` reports a failed write.
        write.catch(() => undefined);
        auditWrites.push(write);
      }

      const driver = await openPageDriver({
        browser: platform.browser,
        clock: platform.clock,
        profileId: await getProfileId(url),
        answerDialog,
        onEvent(event) {
          if (event.kind === 'navigation' && event.url.startsWith('http')) recordVisit(event.url);
          onEvent?.(event);
        },
      });
      return {
        ...driver,
        closePage: async () => void (await Promise.all([driver.closePage(), ...auditWrites])),
      };
    },
  };
}
