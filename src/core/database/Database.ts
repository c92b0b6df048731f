import type { RxCollection, RxDatabase } from 'rxdb';
import type { collectionDefinitions } from './collectionDefinitions';
import type { CollectionDefinition } from './defineCollection';

export type DatabaseOf<Definitions> = RxDatabase<{
  [Name in keyof Definitions]: Definitions[Name] extends CollectionDefinition<infer Entity>
    ? RxCollection<Entity>
    : never;
}>;

export type Database = DatabaseOf<typeof collectionDefinitions>;
