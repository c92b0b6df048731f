import type { Services } from '../../src/core/services/Services';
import { BUDGET_SHEET, REPORT_MARKDOWN, SAMPLE_SLIDES } from '../documents/sampleDocuments';

const RESERVATION_EVENT = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'PRODID:-//Osteria Luna//EN',
  'BEGIN:VEVENT',
  'UID:1@osterialuna.example',
  'DTSTAMP:20270104T120000Z',
  'DTSTART:20270108T190000',
  'SUMMARY:Table for 2',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

export async function loadSampleFiles({ files, device }: Services): Promise<void> {
  if (await files.findFileByName('Reservation.ics')) return;
  const path = 'downloads/sample.ics';
  await device.fileStorage.writeBytes(path, new TextEncoder().encode(RESERVATION_EVENT));
  const url = 'https://osterialuna.example/reservation.ics';
  await files.saveDownload(
    { url, path, fileName: 'Reservation.ics', mediaType: 'text/calendar' },
    null,
  );

  const boiler = { baseName: 'Boiler options', chatId: null };
  await files.saveDocument({
    ...boiler,
    format: 'pptx',
    content: { kind: 'presentation', slides: SAMPLE_SLIDES },
  });
  await files.saveDocument({
    ...boiler,
    format: 'docx',
    content: { kind: 'markdown', text: REPORT_MARKDOWN },
  });
  await files.saveDocument({
    baseName: 'Coast weekend',
    chatId: null,
    format: 'xlsx',
    content: { kind: 'workbook', sheets: [BUDGET_SHEET] },
  });
}
