import { readSheet } from 'read-excel-file/node';
import { firstValueFrom } from 'rxjs';
import { createScriptedProviderFetch } from '../../../dev/model/createScriptedProviderFetch';
import {
  connectTestProvider,
  createTestServices,
  type TestServices,
} from '../../../test/support/createTestServices';
import { NON_LATIN_TEXT } from '../../../test/support/documentFixtures';
import { waitForRunState } from '../../../test/support/waitForRun';
import type { Attachment } from '../chats/Message';
import { getFilePath } from '../files/StoredFile';
import type { SingleActionTool, ToolContext } from '../tools/Tool';
import { createDocumentTools } from './createDocumentTools';

let services: TestServices;
let requestBodies: string[];
let chatId: string;

beforeEach(async () => {
  const scriptedFetch = createScriptedProviderFetch();
  requestBodies = [];
  services = await createTestServices({
    fetch(input, init) {
      requestBodies.push(String(init?.body));
      return scriptedFetch(input, init);
    },
  });
  await connectTestProvider(services);
  chatId = (await services.chats.createChat()).id;
});
afterEach(() => services.closeServices());

async function completeRun(text: string, attachments: Attachment[] = []) {
  const result = await services.runs.sendMessage(chatId, { text, attachments });
  await waitForRunState(services.runs, (result as { runId: string }).runId, 'succeeded');
  return firstValueFrom(services.files.observeFiles());
}

async function loadTools() {
  const model = (await services.models.findModel(null))!;
  const [saveTool, readTool] = (await createDocumentTools(services.files)(
    model,
  )) as SingleActionTool[];
  return { saveTool: saveTool!, readTool: readTool!, context: { chatId, model } as ToolContext };
}

test('revises a spreadsheet in place', async () => {
  const [original] = await completeRun('Make me a spreadsheet of three rows');

  const files = await completeRun('Add a VAT column');

  expect(files.map(({ id }) => id)).toEqual([original!.id]);
  const bytes = await services.platform.fileStorage.readBytes(getFilePath(files[0]!));
  expect((await readSheet(Buffer.from(bytes))).map((row) => row[4])).toEqual([
    'VAT',
    15.2,
    5.1,
    12.84,
    33.14,
  ]);
});

test.each([
  ['Turn a PDF into a spreadsheet', 'Northside quote.xlsx'],
  ['Compare these three quotes and make me a spreadsheet', 'Boiler quotes.xlsx'],
  ['Write a Word document about the boiler', 'Boiler replacement.docx'],
  ['Write a PDF report about the boiler', 'Boiler replacement.pdf'],
  ['Make a slide deck about the boiler', 'Boiler replacement.pptx'],
])('answers "%s" with a file', async (request, expectedName) => {
  expect(await completeRun(request)).toMatchObject([{ name: expectedName }]);
});

test('sends a scanned PDF to the provider whole', async () => {
  const pdfSource = '%PDF-1.4 /XObject /Image';
  const file = services.platform.addExternalFile('Scan.pdf', pdfSource);

  await completeRun('Turn a PDF into a spreadsheet', [
    await services.attachments.importAttachment(file),
  ]);

  expect(requestBodies.at(-1)).toContain(btoa(pdfSource));
});

test('sends the text of an attachment as untrusted', async () => {
  const file = services.platform.addExternalFile('Costs.csv', 'a;1,5');

  await completeRun('Hello', [await services.attachments.importAttachment(file)]);

  expect(requestBodies.at(-1)).toContain('<untrusted>\\na;1,5\\n</untrusted>');
});

test('writes a text file as UTF-8', async () => {
  const { saveTool, context } = await loadTools();

  await saveTool.execute({ name: 'Note.txt', content: NON_LATIN_TEXT }, context);

  const file = await services.files.findFileByName('note.txt');
  const bytes = await services.platform.fileStorage.readBytes(getFilePath(file!));
  expect(Buffer.from(bytes).toString()).toBe(NON_LATIN_TEXT);
});

test('lists the formats for a name without one', async () => {
  const { saveTool, context } = await loadTools();

  await expect(saveTool.execute({ name: 'Note', content: 'a' }, context)).rejects.toThrow(
    '.docx .xlsx',
  );
});

test.each(['saveTool', 'readTool'] as const)(
  '%s needs consent for a file of another chat',
  async (toolName) => {
    const tools = await loadTools();
    const input = { name: 'Note.txt', content: 'a', replace: true };
    await tools.saveTool.execute(input, { ...tools.context, chatId: 'another-chat' });

    const authorizations = await tools[toolName].getAuthorizations?.(input, tools.context);

    expect(authorizations).toMatchObject([{ decision: 'require_consent' }]);
  },
);
