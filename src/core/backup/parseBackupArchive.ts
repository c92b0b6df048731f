import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { z } from 'zod';
import { collectionDefinitions } from '../database/collectionDefinitions';
import type { CollectionDefinition } from '../database/defineCollection';
import type { Cryptography } from '../device/DevicePlatform';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_BYTES,
  RECORDS_DIRECTORY,
  type Backup,
  type BackupRecord,
  type CollectionName,
  type Manifest,
} from './Backup';
import { BackupError } from './BackupError';
import { COLLECTION_NAMES, listRecordPaths, toPortableRecords } from './backupRules';

/** The manifest is the first entry, so even a truncated backup names its format this early. */
const SIGNATURE_LENGTH = 200;
const FILE_PATH_PATTERN = /^(attachments|(files|screenshots)\/[\w-]+)\/[^/\\\p{Cc}]+$/u;
/** Paths become URIs on the phone, so percent-encoded forms count too. */
const TRAVERSAL_PATTERN = /\/(\.|%2e){1,2}$|%2f|%5c/i;

/** Ids become parts of paths and of keychain aliases. A site's id may be an IPv6 address. */
const idSchema = z.string().regex(/^[\w[][\w.:\]-]*$/);
const pageSchema = z.array(z.looseObject({ id: idSchema, runId: idSchema.optional() }));

function parseJson(bytes: Uint8Array | undefined): unknown {
  return bytes && JSON.parse(strFromU8(bytes));
}

function unpackEntries(archive: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  return unzipSync(archive, {
    filter({ size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_BACKUP_BYTES) throw new BackupError('file_too_large');
      return true;
    },
  });
}

function parseManifest(entries: Unzipped): Manifest {
  const json = parseJson(entries[MANIFEST_PATH]);
  const { formatVersion } = manifestHeaderSchema.parse(json);
  if (formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError('newer_version');
  const manifest = manifestSchema.parse(json);
  for (const [name, version] of Object.entries(manifest.collectionVersions)) {
    const knownName = COLLECTION_NAMES.find((candidate) => candidate === name);
    if (!knownName || version > collectionDefinitions[knownName].schema.version) {
      throw new BackupError('newer_version');
    }
  }
  return manifest;
}

/** Returns the entries that the manifest lists, in its order. Any other entry is ignored. */
async function verifyEntries(
  entries: Unzipped,
  manifest: Manifest,
  cryptography: Cryptography,
): Promise<Map<string, Uint8Array>> {
  const verifiedEntries = new Map<string, Uint8Array>();
  for (const [path, expectedDigest] of Object.entries(manifest.digests)) {
    const bytes = entries[path];
    if (!bytes || (await cryptography.hashBytes(bytes)) !== expectedDigest) {
      throw new Error(`Entry ${path} is missing or does not match its digest`);
    }
    verifiedEntries.set(path, bytes);
  }
  return verifiedEntries;
}

function parseRecords(
  name: CollectionName,
  manifest: Manifest,
  entries: Map<string, Uint8Array>,
): BackupRecord[] {
  const definition: Omit<CollectionDefinition<BackupRecord>, 'schema'> = collectionDefinitions[
    name
  ];
  const currentVersion = collectionDefinitions[name].schema.version;
  let records: Record<string, unknown>[] = [...entries]
    .filter(([path]) => path.startsWith(`${RECORDS_DIRECTORY}/${name}/`))
    .flatMap(([, bytes]) => pageSchema.parse(parseJson(bytes)));
  const storedVersion = manifest.collectionVersions[name] ?? currentVersion;
  for (let version = storedVersion + 1; version <= currentVersion; version++) {
    const migrateRecord = definition.migrationStrategies[version];
    records = records
      .map((record) => migrateRecord?.(record) ?? null)
      .filter((record) => record !== null);
  }
  if (new Set(records.map(({ id }) => id)).size < records.length) {
    throw new Error(`Collection ${name} has a repeated id`);
  }
  return records.map((record) => definition.entitySchema.parse(record));
}

async function parseArchive(archive: Uint8Array, cryptography: Cryptography): Promise<Backup> {
  const unverifiedEntries = unpackEntries(archive);
  const manifest = parseManifest(unverifiedEntries);
  const entries = await verifyEntries(unverifiedEntries, manifest, cryptography);
  const backup: Backup = { createdAt: manifest.createdAt, records: {}, bytesByPath: new Map() };
  for (const name of COLLECTION_NAMES) {
    const records = toPortableRecords(name, parseRecords(name, manifest, entries), cryptography);
    backup.records[name] = records;
    for (const path of listRecordPaths(name, records)) {
      if (!FILE_PATH_PATTERN.test(path) || TRAVERSAL_PATTERN.test(path)) {
        throw new Error(`A record of ${name} has a path outside the data directories`);
      }
      const bytes = entries.get(path);
      if (bytes) backup.bytesByPath.set(path, bytes);
    }
  }
  return backup;
}

/** Validates an untrusted file completely and writes nothing. Throws only `BackupError`. */
export async function parseBackupArchive(
  archive: Uint8Array,
  cryptography: Cryptography,
): Promise<Backup> {
  try {
    return await parseArchive(archive, cryptography);
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    const header = strFromU8(archive.subarray(0, SIGNATURE_LENGTH), true);
    throw new BackupError(header.includes(BACKUP_FORMAT) ? 'damaged' : 'not_a_backup', { cause });
  }
}
