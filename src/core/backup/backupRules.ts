import type { CollectionDefinition } from '../database/defineCollection';
import type { collectionDefinitions } from '../database/collectionDefinitions';
import type { Cryptography } from '../device/DevicePlatform';
import { getContentPath, getFilePath } from '../files/StoredFile';
import { weatherPlaceSetting, widgetsSetting } from '../home/widgetSettings';
import type { ToolServer } from '../mcp/ToolServer';
import { defaultModelSetting, starredModelsSetting } from '../models/modelSettings';
import { serverUrlSchema } from '../network/serverUrlSchema';
import { userProfileSetting } from '../profile/UserProfile';
import type { Provider } from '../providers/Provider';
import { isKeyRequired, providerDefinitions } from '../providers/providerDefinitions';
import { monthlyLimitSetting } from '../spending/SpendingService';
import type { BackupRecord, CollectionName } from './Backup';

interface BackupRule<Entity> {
  /**
   * Returns the record without anything that grants access, or null to leave it out. It is applied
   * on export and again on import, because a backup file is untrusted.
   */
  toPortableRecord?(record: Entity, cryptography: Cryptography): Entity | null;
  /** The files in app storage that the record refers to. */
  listPaths?(record: Entity): (string | undefined)[];
}

type EntityOf<Name extends CollectionName> =
  (typeof collectionDefinitions)[Name] extends CollectionDefinition<infer Entity> ? Entity : never;

/** An allowlist, so that a consent or a grant is never restored by omission. */
const PORTABLE_SETTING_KEYS = [
  defaultModelSetting,
  monthlyLimitSetting,
  starredModelsSetting,
  userProfileSetting,
  weatherPlaceSetting,
  widgetsSetting,
].map(({ key }) => key);

/** A named provider returns to its own address, so that a file cannot redirect the user's key. */
function toPortableProvider(provider: Provider): Provider {
  const { id, kind, label } = provider;
  const keyStatus: Pick<Provider, 'status' | 'lastFailure'> = isKeyRequired(kind)
    ? {
        status: 'failed',
        lastFailure: { kind: 'key_missing', providerId: id, providerLabel: label },
      }
    : { status: 'untested', lastFailure: null };
  return {
    ...provider,
    ...keyStatus,
    baseUrl: providerDefinitions[kind].baseUrl || serverUrlSchema.parse(provider.baseUrl),
    keyRef: `provider.${id}`,
  };
}

function toPortableToolServer(server: ToolServer): ToolServer {
  return {
    ...server,
    url: serverUrlSchema.parse(server.url),
    tokenRef: `tool-server.${server.id}`,
    isEnabled: false,
    status: 'untested',
    tools: server.tools.map(({ definition }) => ({ definition, permission: 'require_approval' })),
  };
}

/** The type requires an entry for every collection, so a new one must state what a backup keeps. */
const BACKUP_RULES: { [Name in CollectionName]: BackupRule<EntityOf<Name>> } = {
  audit_events: {},
  chats: {
    toPortableRecord: (chat) => ({ ...chat, consentKeys: [] }),
    listPaths: ({ draft }) => draft.attachments.map(({ path }) => path),
  },
  files: { listPaths: (file) => [getFilePath(file), getContentPath(file)] },
  messages: {
    listPaths: ({ parts }) =>
      parts.map((part) => {
        if (part.kind === 'attachment') return part.path;
        return part.kind === 'tool_result' ? part.image?.path : undefined;
      }),
  },
  providers: { toPortableRecord: toPortableProvider },
  run_steps: {},
  // A run that was active is ended like any interrupted one, before `createServices` resolves.
  runs: {
    listPaths: ({ approvals, pendingInstructions }) => [
      ...approvals.flatMap((approval) => [
        approval.screenshotPath,
        approval.confirmation?.screenshotPath,
      ]),
      ...pendingInstructions.flatMap(({ attachments }) => attachments.map(({ path }) => path)),
    ],
  },
  settings: {
    toPortableRecord: (setting) =>
      [...PORTABLE_SETTING_KEYS, 'isOnboardingComplete'].includes(setting.id) ? setting : null,
  },
  // Only the protected mark is kept. The profile is a new, empty one.
  site_sessions: {
    toPortableRecord: (site, { createUuid }) =>
      site.protection && {
        ...site,
        profileId: createUuid(),
        isSignedIn: false,
        hasProfileConsent: false,
        domainsToErase: [],
      },
  },
  task_checks: {},
  tasks: {
    toPortableRecord: (task) =>
      task.isEnabled ? { ...task, isEnabled: false, isAwaitingKey: true } : task,
  },
  tool_servers: { toPortableRecord: toPortableToolServer },
};

export const COLLECTION_NAMES = Object.keys(BACKUP_RULES) as CollectionName[];

const getRule = (name: CollectionName): BackupRule<BackupRecord> => BACKUP_RULES[name];

export function toPortableRecords(
  name: CollectionName,
  records: BackupRecord[],
  cryptography: Cryptography,
): BackupRecord[] {
  const { toPortableRecord = (record) => record } = getRule(name);
  return records
    .map((record) => toPortableRecord(record, cryptography))
    .filter((record) => record !== null);
}

export function listRecordPaths(name: CollectionName, records: BackupRecord[]): string[] {
  const { listPaths = () => [] } = getRule(name);
  return records.flatMap(listPaths).filter((path) => path !== undefined);
}
