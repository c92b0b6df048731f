import type { RxJsonSchema } from 'rxdb';
import { z } from 'zod';

/** Converts a record of the previous version. Returning null deletes the record. */
type Migration = (record: Record<string, unknown>) => Record<string, unknown> | null;

interface CollectionOptions<Entity> {
  schema: z.ZodType<Entity>;
  /** Increment when a top-level field or an index changes, or stored records need converting. */
  version: number;
  indexes: (keyof Entity & string)[][];
  /** One entry for each version from 1 to `version`, keyed by the version that it produces. */
  migrations?: Record<number, Migration>;
}

export interface CollectionDefinition<Entity> {
  schema: RxJsonSchema<Entity>;
  migrationStrategies: Record<number, Migration>;
  /** Validates records that come from outside the database. */
  entitySchema: z.ZodType<Entity>;
}

type FieldSchema = z.core.JSONSchema.JSONSchema;

const DEFAULT_INDEXED_STRING_LENGTH = 100;

/**
 * RxDB refuses a schema whose hash changed within a version. Keeping only each field's type makes
 * the hash independent of zod's output format, of nested fields and of new enum members.
 */
function reduceFieldSchema(field: FieldSchema, isIndexed: boolean): object {
  const types = [field.type ?? field.anyOf?.map((option) => option.type)].flat();
  const [type, ...otherTypes] = new Set(types.filter((name) => name !== 'null'));
  if (type === undefined || otherTypes.length > 0) return {};
  if (!isIndexed) return { type };
  return type === 'string'
    ? { type, maxLength: field.maxLength ?? DEFAULT_INDEXED_STRING_LENGTH }
    : { type, minimum: field.minimum, maximum: field.maximum, multipleOf: 1 };
}

/** Derives an RxDB collection, with `id` as its primary key, from an entity's zod schema. */
export function defineCollection<Entity extends { id: string }>({
  schema,
  version,
  indexes,
  migrations = {},
}: CollectionOptions<Entity>): CollectionDefinition<Entity> {
  for (let targetVersion = 1; targetVersion <= version; targetVersion++) {
    if (!migrations[targetVersion]) {
      throw new Error(`migrations has no entry for version ${targetVersion}`);
    }
  }
  const indexedFields = new Set<string>(['id', ...indexes.flat()]);
  const fields = Object.entries(z.toJSONSchema(schema).properties ?? {});
  const properties = Object.fromEntries(
    fields.map(([name, field]) => [
      name,
      reduceFieldSchema(field as FieldSchema, indexedFields.has(name)),
    ]),
  );
  const required = [...indexedFields];
  const rxSchema = { version, primaryKey: 'id', type: 'object', properties, required, indexes };
  return {
    schema: rxSchema as RxJsonSchema<Entity>,
    migrationStrategies: migrations,
    entitySchema: schema,
  };
}
