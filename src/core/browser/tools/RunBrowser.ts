import type { UserProfile } from '../../profile/UserProfile';
import type { Platform } from '../../services/Platform';
import type { SettingsService } from '../../settings/SettingsService';
import type { ToolContext } from '../../tools/Tool';
import type { PageContent, PageDriver } from '../driver/PageDriver';
import type { SnapshotWriter } from '../snapshot/createSnapshotWriter';
import type { DownloadCollector } from '../../files/createDownloadCollector';

export interface RunBrowserState {
  driver: PageDriver | null;
  /** The latest reading of the page. */
  content: PageContent | null;
  /** Dialogs, blocked navigations and downloads that the model has not been told about. */
  notices: string[];
  /** The pages that the agent has read, across sites, oldest first. */
  visitedUrls: string[];
  /** The control whose click was last refused because its name had changed. */
  renamedElementKey: string | null;
  hasEnteredData: boolean;
  hasBlockedNavigation: boolean;
  /** True from an approved click until the page is idle. */
  isActionApproved: boolean;
  isUserInControl: boolean;
}

/** The browser of one run, which its tools share. */
export interface RunBrowser {
  readonly downloads: DownloadCollector;
  readonly platform: Platform;
  readonly settings: SettingsService;
  readonly context: ToolContext;
  readonly snapshots: SnapshotWriter;
  readonly state: RunBrowserState;
  /** Throws when no page is open. */
  getDriver(): PageDriver;
  /** Loads `url` in its site's profile, replacing the session when that differs. */
  openUrl(url: string): Promise<void>;
  readPage(): Promise<PageContent>;
  getProfile(): Promise<UserProfile>;
  recordProfileUse(origin: string): Promise<void>;
  /** Returns patterns for the profile values that the model must not see on the open page. */
  listPrivatePatterns(): Promise<RegExp[]>;
  /** Adds pending notices, masks profile values and delimits the result as untrusted. */
  formatForModel(pageText: string): Promise<string>;
}
