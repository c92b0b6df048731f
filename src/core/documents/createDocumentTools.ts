import { z } from 'zod';
import type { Authorization } from '../approvals/Authorization';
import { splitFileName } from '../files/fileNames';
import type { FileService } from '../files/FileService';
import type { StoredFile } from '../files/StoredFile';
import { delimitUntrustedText } from '../tools/delimitUntrustedText';
import type { SingleActionTool, ToolContext, ToolSource } from '../tools/Tool';
import { DOCUMENT_FORMATS } from './DocumentContent';
import { documentTextSchema } from './documentTextSchema';
import { parseDocumentContent, serializeDocumentContent } from './parseDocumentContent';

const SAVE_DESCRIPTION = `Make a file. name ends in its format. content is:
.docx .pdf: Markdown. .txt: text.
.xlsx .csv: JSON {sheets:[{name,columns:[{name,type:text|number|money|percent|date,currency?,formula?:"[Qty]*[Price]",total?:sum|average}],rows:[[]]}]}, 20% as 0.2, ISO dates.
.pptx: JSON {slides:[{title,subtitle?,bullets?,table?:[[]],chart?:{type:bar|line|pie,labels,series:[{name,values}]},notes?}]}
To revise, resend it whole with replace.`;

const formatSchema = z.enum(DOCUMENT_FORMATS, {
  error: `name must end in one of .${DOCUMENT_FORMATS.join(' .')}`,
});

const readInputSchema = z.object({ name: documentTextSchema.min(1) });
const saveInputSchema = readInputSchema.extend({
  /** Declared as a string. Some models send the JSON value itself. */
  content: z.union([z.string(), z.looseObject({})]),
  replace: z.boolean().optional(),
});

async function findGeneratedFile(files: FileService, name: string): Promise<StoredFile | null> {
  const file = await files.findFileByName(name);
  return file?.source.kind === 'generated' ? file : null;
}

/** A chat uses its own files freely. Text on a page could name any other, so those need a tap. */
function authorizeAccess(
  file: StoredFile | null,
  context: ToolContext,
  verb: 'Read' | 'Replace',
): Authorization[] {
  if (!file || file.chatId === context.chatId) return [];
  const description =
    verb === 'Read'
      ? `This file is from another chat. Its content goes to ${context.model.providerLabel}.`
      : 'This file is from another chat. Its current content will be lost.';
  const consent = {
    title: `${verb} “${file.name}”?`,
    description,
    details: [],
    confirmLabel: verb,
  };
  return [{ decision: 'require_consent', consent }];
}

function createSaveTool(files: FileService): SingleActionTool<z.infer<typeof saveInputSchema>> {
  return {
    name: 'save_document',
    description: SAVE_DESCRIPTION,
    inputSchema: saveInputSchema,
    inputJsonSchema: {
      type: 'object',
      properties: {
        name: { type: 'string' },
        content: { type: 'string' },
        replace: { type: 'boolean' },
      },
      required: ['name', 'content'],
    },
    sideEffectLevel: 'local_write',
    describeStep: ({ name, replace }) => ({
      action: 'tool',
      title: `${replace ? 'Updated' : 'Made'} ${name}`,
      activeTitle: `${replace ? 'Updating' : 'Making'} ${name}`,
    }),
    getAuthorizations: async ({ name, replace }, context) =>
      replace ? authorizeAccess(await findGeneratedFile(files, name), context, 'Replace') : [],
    async execute({ name, content, replace }, { chatId }) {
      const { baseName, extension } = splitFileName(name);
      const format = formatSchema.parse(extension);
      const replacedFile = replace ? await findGeneratedFile(files, name) : null;
      const file = await files.saveDocument({
        baseName,
        format,
        content: parseDocumentContent(format, content),
        chatId,
        replacedFileId: replacedFile?.id,
      });
      return {
        text: `${replacedFile ? 'Replaced' : 'Created'} ${JSON.stringify(file.name)}. The user sees it as a card here and in Files.`,
        card: { kind: 'file', recordId: file.id },
      };
    },
  };
}

function createReadTool(files: FileService): SingleActionTool<z.infer<typeof readInputSchema>> {
  return {
    name: 'read_document',
    description: 'Get the content of a file you made.',
    inputSchema: readInputSchema,
    sideEffectLevel: 'none',
    describeStep: ({ name }) => ({
      action: 'tool',
      title: `Read ${name}`,
      activeTitle: `Reading ${name}`,
    }),
    getAuthorizations: async ({ name }, context) =>
      authorizeAccess(await findGeneratedFile(files, name), context, 'Read'),
    async execute({ name }, { chatId }) {
      const file = await findGeneratedFile(files, name);
      const content = file && (await files.readContent(file));
      if (!content) {
        const text = `No file that you made is named ${JSON.stringify(name)}. Include the extension, or ask the user for its current name.`;
        return { text, summary: 'No file has that name', isError: true };
      }
      const text = delimitUntrustedText(serializeDocumentContent(content));
      return { text, hasPrivateData: file.chatId !== chatId };
    },
  };
}

export function createDocumentTools(files: FileService): ToolSource {
  return async () => [createSaveTool(files), createReadTool(files)];
}
