import { strToU8, zipSync } from 'fflate';
import type { DocumentOptions } from '../DocumentContent';
import { escapeMarkup } from '../escapeMarkup';
import { computeSheet, type ComputedSheet } from './computeSheet';
import { createStyleTable, SPREADSHEET_NAMESPACE } from './createStyleTable';
import { createWorksheetXml, getFilterRange } from './createWorksheetXml';
import type { Sheet } from './workbookSchema';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
/** Excel allows 31 characters. The rest is for the number of a repeated name. */
const MAX_SHEET_NAME_LENGTH = 28;
/** Compression dominates the time on Hermes, and higher levels save little on this XML. */
const COMPRESSION_LEVEL = 3;

interface Part {
  /** Relative to `xl/`. */
  path: string;
  type: 'worksheet' | 'styles' | 'sharedStrings';
  xml: string;
}

/** Excel refuses a workbook whose sheet names repeat or contain a reserved character. */
function createSheetNames(sheets: readonly Sheet[]): string[] {
  const usedNames = new Set(['history']);
  return sheets.map((sheet) => {
    const baseName =
      sheet.name
        .replace(/[\s\\/?*:[\]]+/g, ' ')
        .slice(0, MAX_SHEET_NAME_LENGTH)
        .replace(/^[' ]+|[' \uD800-\uDBFF]+$/g, '') || 'Sheet';
    let name = baseName;
    for (let number = 2; usedNames.has(name.toLowerCase()); number++)
      name = `${baseName} ${number}`;
    usedNames.add(name.toLowerCase());
    return name;
  });
}

function createWorkbookXml(sheets: readonly ComputedSheet[]): string {
  const sheetsXml = sheets.map(
    ({ name }, index) =>
      `<sheet name="${escapeMarkup(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const namesXml = sheets.map((sheet, index) => {
    const prefix = `'${escapeMarkup(sheet.name.replace(/'/g, "''"))}'!`;
    const filterRange = getFilterRange(sheet).replace(/[A-Z]+|\d+/g, '$$$&');
    return `<definedName name="_xlnm._FilterDatabase" localSheetId="${index}" hidden="1">${prefix}${filterRange}</definedName><definedName name="_xlnm.Print_Titles" localSheetId="${index}">${prefix}$1:$1</definedName>`;
  });
  return `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheetsXml.join('')}</sheets><definedNames>${namesXml.join('')}</definedNames></workbook>`;
}

function createSharedStringsXml(strings: readonly string[]): string {
  const itemsXml = strings.map((text) => {
    // Excel decodes `_x0041_` as a character, unless its underscore is itself encoded.
    const encodedText = escapeMarkup(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
    return `<si><t xml:space="preserve">${encodedText}</t></si>`;
  });
  return `<sst xmlns="${SPREADSHEET_NAMESPACE}">${itemsXml.join('')}</sst>`;
}

function createRelationshipsXml(targets: readonly { path: string; type: string }[]): string {
  const relationshipsXml = targets.map(
    ({ path, type }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">${relationshipsXml.join('')}</Relationships>`;
}

function createContentTypesXml(parts: readonly Part[]): string {
  const overridesXml = [{ path: 'workbook.xml', type: 'sheet.main' }, ...parts].map(
    ({ path, type }) =>
      `<Override PartName="/xl/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
  );
  return `<Types xmlns="${PACKAGE_NAMESPACE}/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/>${overridesXml.join('')}</Types>`;
}

export function generateXlsx(
  sheets: readonly Sheet[],
  { languageTag }: DocumentOptions,
): Uint8Array {
  const names = createSheetNames(sheets);
  const computedSheets = sheets.map((sheet, index) =>
    computeSheet({ ...sheet, name: names[index] ?? sheet.name }),
  );
  const tables = { styles: createStyleTable(), sharedStrings: new Map<string, number>() };
  // The worksheets come first: they fill the tables, and the workbook refers to them by position.
  const parts = computedSheets.map((sheet, index): Part => ({
    path: `worksheets/sheet${index + 1}.xml`,
    type: 'worksheet',
    xml: createWorksheetXml(sheet, tables, languageTag),
  }));
  const stringsXml = createSharedStringsXml([...tables.sharedStrings.keys()]);
  parts.push(
    { path: 'styles.xml', type: 'styles', xml: tables.styles.toXml() },
    { path: 'sharedStrings.xml', type: 'sharedStrings', xml: stringsXml },
  );

  const entries = [
    ['[Content_Types].xml', createContentTypesXml(parts)],
    ['_rels/.rels', createRelationshipsXml([{ path: 'xl/workbook.xml', type: 'officeDocument' }])],
    ['xl/workbook.xml', createWorkbookXml(computedSheets)],
    ['xl/_rels/workbook.xml.rels', createRelationshipsXml(parts)],
    ...parts.map(({ path, xml }) => [`xl/${path}`, xml]),
  ];
  return zipSync(
    Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(XML_DECLARATION + xml)])),
    { level: COMPRESSION_LEVEL },
  );
}
