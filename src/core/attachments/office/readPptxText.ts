import {
  getPrefixedAttribute,
  listTargets,
  openOfficeArchive,
  selectElements,
} from './OfficeArchive';
import { readRichText } from './readRichText';

export function readPptxText(bytes: Uint8Array): string {
  const archive = openOfficeArchive(bytes, 'presentation');
  const relationships = archive.readRelationships(archive.mainPath);
  const readPartText = (path: string): string =>
    readRichText(archive.readPart(path), new Map()).trim();

  return selectElements(archive.root, 'sldIdLst', 'sldId')
    .flatMap((slide, index) => {
      const path = relationships.get(getPrefixedAttribute(slide, 'id'))?.target ?? '';
      const notes = listTargets(archive.readRelationships(path), 'notesSlide')
        .map(readPartText)
        .join('');
      const text = readPartText(path) + (notes && `\n(notes) ${notes}`);
      return text ? [`## Slide ${index + 1}\n${text}`] : [];
    })
    .join('\n\n');
}
