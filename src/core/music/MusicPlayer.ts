import type { Permission } from '../integrations/Permission';

export type MusicKind = 'song' | 'album' | 'playlist';

export interface MusicItem {
  kind: MusicKind;
  title: string;
  artist: string;
}

export interface MusicPlayer extends Permission {
  /** Who receives a query, in the user's words. */
  readonly serviceName: string;
  /** Null where the system has no catalogue to search. */
  readonly searchMusic: ((query: string) => Promise<MusicItem[]>) | null;
  /** Plays the best match. Returns null when another app chooses it and does not report it. */
  playMusic(query: string, kind: MusicKind): Promise<MusicItem | null>;
  pauseMusic(): Promise<void>;
  resumeMusic(): Promise<void>;
}
