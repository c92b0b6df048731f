import { fromUint8Array } from 'js-base64';
import type { Attachment } from '../../chats/Message';
import { getFileType } from '../../files/fileTypes';
import { getFilePath } from '../../files/StoredFile';
import type { ToolAction } from '../../tools/Tool';
import type { ReferencedControl } from '../snapshot/createReferenceTable';
import { createRefusalResult, type ActionResult } from '../tools/ActionResult';
import { describeStep, quoteText } from '../tools/describeStep';
import { observeEffects } from '../tools/observeEffects';
import type { RunBrowser } from '../tools/RunBrowser';
import { authorizeApproval } from './authorizeApproval';

/** The file crosses the bridge as one base64 message. */
const MAX_UPLOAD_BYTES = 20_000_000;

type LocalFile = Pick<Attachment, 'name' | 'path' | 'mediaType' | 'sizeBytes'>;

/** A page can read a file as soon as it is attached, so the approval comes before that. */
export async function planUpload(
  runBrowser: RunBrowser,
  control: ReferencedControl,
  fileName: string,
): Promise<ToolAction<ActionResult>> {
  const { documentId, elementId } = control;
  const driver = runBrowser.getDriver();
  const step = describeStep(
    'type',
    `Attached ${quoteText(fileName)}`,
    `Attaching ${quoteText(fileName)}`,
  );
  const planFailure = (text: string, summary: string): ToolAction<ActionResult> => ({
    step,
    authorizations: [],
    execute: async () => ({ text: `Not done: ${text}.`, summary, isError: true }),
  });

  const file = await findLocalFile(runBrowser, fileName);
  if (!file) return planFailure('no attachment or file has that name', 'There’s no such file');
  if (file.sizeBytes > MAX_UPLOAD_BYTES) {
    return planFailure('the file is over 20 MB', 'The file is over 20 MB');
  }
  if (!(await driver.sendCommand('hasFileInput', { elementId }, { documentId }))) {
    return planFailure('the page has no file field', 'The page takes no files');
  }
  const approval = {
    kind: 'share' as const,
    title: 'Upload this file?',
    recipient: new URL(runBrowser.getSiteOrigin(documentId)).host,
    actionLabel: control.name || 'Choose file',
    amount: null,
    details: [{ label: 'File', value: file.name }],
    fields: [],
  };
  return {
    step,
    authorizations: [await authorizeApproval(runBrowser, approval, control)],
    execute: () => attachFile(runBrowser, control, file),
  };
}

async function findLocalFile(
  { context, files }: RunBrowser,
  name: string,
): Promise<LocalFile | null> {
  const attachment = context
    .listAttachments()
    .filter((candidate) => candidate.name.toLowerCase() === name.toLowerCase())
    .at(-1);
  if (attachment) return attachment;
  const file = await files.findFileByName(name);
  return file && { ...file, path: getFilePath(file), mediaType: getFileType(file.name).mediaType };
}

async function attachFile(
  runBrowser: RunBrowser,
  { documentId, elementId }: ReferencedControl,
  { name, path, mediaType }: LocalFile,
): Promise<ActionResult> {
  const driver = runBrowser.getDriver();
  const base64 = fromUint8Array(await runBrowser.platform.fileStorage.readBytes(path));
  const result =
    driver.getOrigin(documentId) === null
      ? createRefusalResult({ reason: 'stale' })
      : await runBrowser.withAllowance({ level: 'approved' }, () =>
          observeEffects(runBrowser, async () => {
            const input = { elementId, file: { name, mediaType, base64 } };
            const outcome = await driver.sendCommand('attachFile', input, { documentId });
            if (outcome.kind === 'refused') return outcome;
            await driver.waitForPageIdle(documentId);
            return undefined;
          }),
        );
  return result.isRefused
    ? { ...result, approvalOutcome: { kind: 'invalidated' } }
    : { ...result, text: 'The file is attached.', summary: 'Attached', hasNoEffect: false };
}
