import { createTestServices } from '../../../test/support/createTestServices';
import { generateFile } from '../../../test/support/documentFixtures';

const loadedLibraries = vi.hoisted((): string[] => []);

vi.mock('docx', (importOriginal) => {
  loadedLibraries.push('docx');
  return importOriginal();
});
vi.mock('pptxgenjs', (importOriginal) => {
  loadedLibraries.push('pptxgenjs');
  return importOriginal();
});

test('loads only the library of the format in use', async () => {
  await (await createTestServices()).closeServices();

  await generateFile('pptx', { slides: [{ title: 'Plan' }] });

  expect(loadedLibraries).toEqual(['pptxgenjs']);
});
