import { MAX_INLINE_BYTES } from '../files/fileLimits';
import { findAttachmentProblem } from './findAttachmentProblem';

const TEXT_MODEL = {
  displayName: 'Gemma',
  canReadImages: false,
  canReadPdf: false,
  contextTokenLimit: 100,
};
const PDF = { id: '1', name: 'Scan.pdf', path: 'a', mediaType: 'application/pdf', sizeBytes: 1 };

test.each([
  [PDF, 'Gemma can’t read PDFs'],
  [{ ...PDF, mediaType: 'image/jpeg' }, 'Gemma can’t read images'],
  [{ ...PDF, mediaType: 'text/csv', text: 'a'.repeat(201) }, 'Too long for Gemma'],
  [{ ...PDF, mediaType: 'text/csv', text: 'a' }, undefined],
])('judges attachment %# for a text model', (attachment, expectedTitle) => {
  expect(findAttachmentProblem([attachment], TEXT_MODEL)?.title).toBe(expectedTitle);
});

test('adds up the sizes of inline files', () => {
  const attachments = [PDF, { ...PDF, sizeBytes: MAX_INLINE_BYTES }];

  expect(findAttachmentProblem(attachments, { ...TEXT_MODEL, canReadPdf: true })?.title).toBe(
    'Too large to send',
  );
});
