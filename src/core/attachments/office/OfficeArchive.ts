import { strFromU8, unzipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import { FileError } from '../../files/FileError';
import { MAX_UNPACKED_BYTES } from '../../files/fileLimits';

/** The container of Office 97 to 2003, which later versions still use for encrypted files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export type XmlElement = ReturnType<typeof DomUtils.findAll>[number];

export interface Relationship {
  type: string;
  /** A path in the archive, or the URL of an external target. */
  target: string;
}

export interface OfficeArchive {
  /** The path of the document, workbook or presentation. */
  readonly mainPath: string;
  /** Returns the root element. Throws the `corrupt` `FileError` when the part is missing. */
  readPart(path: string): XmlElement;
  /** Returns the relationships of the part at `path`, by id. */
  readRelationships(path: string): Map<string, Relationship>;
}

/** Producers choose their own namespace prefixes, so names are compared without them. */
export function getLocalName({ name }: { name: string }): string {
  return name.slice(name.indexOf(':') + 1);
}

export function listChildren(element: XmlElement, localName?: string): XmlElement[] {
  return element.children.filter(
    (child): child is XmlElement =>
      'attribs' in child && (localName === undefined || getLocalName(child) === localName),
  );
}

/** Follows `localNames` through children, and returns every element at the end of that path. */
export function selectElements(element: XmlElement, ...localNames: string[]): XmlElement[] {
  return localNames.reduce(
    (parents, localName) => parents.flatMap((parent) => listChildren(parent, localName)),
    [element],
  );
}

/** Reads an attribute that has a namespace prefix, such as `w:val` or `r:id`. */
export function getPrefixedAttribute(element: XmlElement | undefined, localName: string): string {
  const attributes = Object.entries(element?.attribs ?? {});
  return attributes.find(([name]) => name.endsWith(`:${localName}`))?.[1] ?? '';
}

export function getText(elements: XmlElement[]): string {
  return DomUtils.textContent(elements);
}

/** fflate writes no more than an entry's declared size, so a false size cannot pass the limit. */
function unpackXmlParts(bytes: Uint8Array): Record<string, Uint8Array> {
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new FileError('legacy_or_encrypted');
  }
  let unpackedBytes = 0;
  try {
    return unzipSync(bytes, {
      filter({ name, size, originalSize }) {
        if (!/\.(xml|rels)$/.test(name)) return false;
        unpackedBytes += Math.max(size, originalSize);
        if (unpackedBytes > MAX_UNPACKED_BYTES) throw new FileError('unpacked_too_large');
        return true;
      },
    });
  } catch (cause) {
    throw cause instanceof FileError ? cause : new FileError('corrupt', { cause });
  }
}

function resolvePath(directoryPath: string, target: string): string {
  const segments: string[] = [];
  for (const segment of (target.startsWith('/') ? target : directoryPath + target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

export function listTargets(relationships: Map<string, Relationship>, type: string): string[] {
  return [...relationships.values()]
    .filter((entry) => entry.type === type)
    .map(({ target }) => target);
}

/** `rootName` is the local name that the main part's root element must have. */
export function openOfficeArchive(
  bytes: Uint8Array,
  rootName: string,
): OfficeArchive & { root: XmlElement } {
  const parts = unpackXmlParts(bytes);

  function readPart(path: string): XmlElement {
    const part = parts[path];
    const root =
      part &&
      DomUtils.findOne(() => true, parseDocument(strFromU8(part), { xmlMode: true }).children);
    if (!root) throw new FileError('corrupt');
    return root;
  }

  function readRelationships(path: string): Map<string, Relationship> {
    const directoryPath = path.slice(0, path.lastIndexOf('/') + 1);
    const relationshipsPath = `${directoryPath}_rels/${path.slice(directoryPath.length)}.rels`;
    if (!parts[relationshipsPath]) return new Map();
    return new Map(
      listChildren(readPart(relationshipsPath)).map(({ attribs }) => {
        const { Id = '', Type = '', Target = '', TargetMode } = attribs;
        const target = TargetMode === 'External' ? Target : resolvePath(directoryPath, Target);
        return [Id, { type: Type.slice(Type.lastIndexOf('/') + 1), target }];
      }),
    );
  }

  const [mainPath = ''] = listTargets(readRelationships(''), 'officeDocument');
  const root = readPart(mainPath);
  if (getLocalName(root) !== rootName) throw new FileError('corrupt');
  return { mainPath, root, readPart, readRelationships };
}
