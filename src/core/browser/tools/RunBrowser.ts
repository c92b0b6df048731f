import type { UserProfile } from '../../profile/UserProfile';
import type { Platform } from '../../services/Platform';
import type { DetailRow } from '../../approvals/Approval';
import type { FileService } from '../../files/FileService';
import type { SiteService } from '../../sites/SiteService';
import type { Allowance, RequestGate } from '../requests/createRequestGate';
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
  /** The URLs that a search returned. The model did not compose them. */
  searchResultUrls: Set<string>;
  /** The URL whose site owns the open page's profile. */
  profileUrl: string;
  usedProfileIds: Set<string>;
  /** The protected sites whose sign-in form the user has already been given. */
  handedOverDomains: Set<string>;
  /** The label of the control that the agent last operated. */
  lastTargetLabel: string;
  /** Set when a `confirm()`, a synchronous request or a POST could not wait and was refused. */
  refusedInterruption: { details: DetailRow[] } | null;
  /** The page on which an approved action asked for a code, until the user has entered it. */
  verificationPage: PageContent | null;
  /** The controls that appeared as suggestions for typed text, or as a dropdown's options. */
  suggestionKeys: Set<string>;
  hasUserOperatedPage: boolean;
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
  readonly files: FileService;
  readonly sites: SiteService;
  readonly requests: RequestGate;
  readonly context: ToolContext;
  readonly snapshots: SnapshotWriter;
  readonly state: RunBrowserState;
  /** Throws when no page is open. */
  getDriver: () => PageDriver;
  /** A sandboxed or `srcdoc` frame has no origin of its own, so it gets the page's. */
  getSiteOrigin(documentId: string): string;
  /** Loads `url` in its site's profile, replacing the session when that differs. */
  openUrl(url: string): Promise<void>;
  /** Closes the page, which discards its held requests and timers, and loads its URL again. */
  reopenPage(): Promise<void>;
  readPage(): Promise<PageContent>;
  /** Returns the latest reading, after the prompts that a protected host needs. */
  readPageForModel(): Promise<PageContent>;
  /** Performs an action on the page, with its state-changing requests intercepted. */
  withAllowance<Result>(
    allowance: Allowance,
    performAction: () => Promise<Result>,
  ): Promise<Result>;
  getProfile: () => Promise<UserProfile>;
  recordProfileUse(origin: string): Promise<void>;
  /** Returns patterns for the profile values that the model must not see on the open page. */
  listPrivatePatterns(): Promise<RegExp[]>;
  /** Adds pending notices, masks profile values and delimits the result as untrusted. */
  formatForModel(pageText: string): Promise<string>;
}
