import type { Observable } from 'rxjs';
import type { Clock } from './Clock';

/** Each method rejects with `KeychainError` while the keychain is locked. */
export interface Keychain {
  getSecret(alias: string): Promise<string | null>;
  setSecret(alias: string, secret: string): Promise<void>;
  deleteSecret(alias: string): Promise<void>;
  /** Includes the secrets that an earlier install of the app left behind. */
  deleteAllSecrets(): Promise<void>;
}

/** `none` means that the phone has no passcode and cannot approve. */
export type BiometricMethod = 'face_id' | 'touch_id' | 'fingerprint' | 'face' | 'passcode' | 'none';
export type BiometricResult = 'succeeded' | 'failed' | 'cancelled' | 'unavailable';

export interface Biometrics {
  getMethod(): Promise<BiometricMethod>;
  /** Shows the system prompt, with the passcode as fallback. */
  authenticate(reason: string): Promise<BiometricResult>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Emits the current value on subscription, then each change. */
  readonly isOnline$: Observable<boolean>;
}

export interface AppLifecycle {
  /** Emits the current value on subscription, then each change. */
  readonly isActive$: Observable<boolean>;
}

/** Private app storage. Every `path` is relative to the app container, such as `files/a.csv`. */
export interface FileStorage {
  /** Creates parent directories. A failed write leaves the previous content, or no file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Returns the paths of the directory's files; empty when the directory does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Returns the paths of the directory's subdirectories. */
  listDirectories(directoryPath: string): Promise<string[]>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes the temporary copies that pickers, viewers and interrupted writes left behind. */
  clearCache(): Promise<void>;
  /** Returns a URI that an image view or another app can load. */
  getUri(path: string): string;
}

export interface Cryptography {
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` in hexadecimal. */
  hashText(text: string): Promise<string>;
  hashBytes(bytes: Uint8Array): Promise<string>;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `en-US`. */
  readonly languageTag: string;
  readonly temperatureUnit: 'celsius' | 'fahrenheit';
}

export type HapticKind = 'selection' | 'impact' | 'success' | 'warning';

export interface ConfirmationDialog {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Interface elements that the operating system draws. */
export interface SystemUi {
  showConfirmation(dialog: ConfirmationDialog): Promise<boolean>;
  playHaptic(kind: HapticKind): void;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens `url` in the system browser or the app that handles it. */
  openExternalUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

/** Device capabilities that every area uses. */
export interface DevicePlatform {
  readonly operatingSystem: 'ios' | 'android';
  readonly locale: DeviceLocale;
  readonly clock: Clock;
  readonly keychain: Keychain;
  readonly biometrics: Biometrics;
  readonly connectivity: Connectivity;
  readonly appLifecycle: AppLifecycle;
  readonly fileStorage: FileStorage;
  readonly cryptography: Cryptography;
  readonly systemUi: SystemUi;
  /** Only `createAuditedFetch` may call this. */
  readonly fetch: typeof fetch;
}
