import type { Observable } from 'rxjs';
import type { Protection, SiteSession } from './SiteSession';

export type SiteChanges = Partial<
  Pick<SiteSession, 'isSignedIn' | 'hasProfileConsent' | 'protection'>
>;

export interface SiteService {
  /** Most recently used first. `protection` includes the built-in rules. */
  observeSites(): Observable<SiteSession[]>;
  findSite(url: string): Promise<SiteSession | null>;
  /** Returns the UUID of the browser profile in which `url` opens, and records the use. */
  getProfileId(url: string): Promise<string>;
  getProtection(url: string): Promise<Protection | null>;
  updateSite(url: string, changes: SiteChanges): Promise<void>;
  /** Marking also erases the site's data from every profile. */
  setMarkedProtected(domain: string, isMarked: boolean): Promise<void>;
  /** When `url` is protected, schedules the erasure of its data from the profile. */
  recordVisit(profileId: string, url: string): Promise<void>;
  /** Performs the erasures that `recordVisit` scheduled for the profile. */
  eraseProtectedData(profileId: string): Promise<void>;
  /** Erases and retires the site's profile and forgets its consent. Its protection stays. */
  signOut(domain: string): Promise<void>;
}
