import { listTargets, openOfficeArchive } from './OfficeArchive';
import { readRichText } from './readRichText';

/** A quote's company name or its terms are often only in these parts. */
const SECONDARY_PART_TYPES = ['header', 'footer', 'footnotes', 'endnotes', 'comments'];

export function readDocxText(bytes: Uint8Array): string {
  const archive = openOfficeArchive(bytes, 'document');
  const relationships = archive.readRelationships(archive.mainPath);
  const secondaryTexts = SECONDARY_PART_TYPES.flatMap((type) =>
    listTargets(relationships, type).flatMap((path) => {
      const text = readRichText(archive.readPart(path), archive.readRelationships(path)).trim();
      return text ? [`(${type}) ${text}`] : [];
    }),
  );
  return [readRichText(archive.root, relationships).trim(), ...new Set(secondaryTexts)].join(
    '\n\n',
  );
}
