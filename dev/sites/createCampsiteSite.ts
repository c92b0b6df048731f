import type { DemoSite } from './DemoSite';

export interface CampsiteSite extends DemoSite {
  /** Sets the number of free pitches on the second weekend. */
  setFreePitchCount(count: number): void;
}

const WEEKENDS = ['June 4–6', 'June 11–13', 'June 18–20', 'June 25–27'];
const STYLES = `
  body { margin: 0; background: #f7f6ee; color: #1f2a1a; font: 14px/1.4 Inter, system-ui, sans-serif; }
  header { padding: 28px 16px 14px; background: linear-gradient(#9cc3d5, #3d5a34); color: #fff; font: 22px Georgia, 'DejaVu Serif', serif; }
  main { padding: 4px 16px 24px; }
  h1 { font-size: 17px; }
  ul { margin: 0; padding: 0; list-style: none; }
  li { margin-bottom: 8px; padding: 12px; border-radius: 8px; background: #fff; }`;

export function createCampsiteSite(): CampsiteSite {
  let freePitchCount = 0;
  const renderWeekend = (weekend: string, index: number): string =>
    `<li>${weekend}: <b>${index === 1 && freePitchCount > 0 ? `${freePitchCount} pitches free` : 'fully booked'}</b></li>`;

  return {
    host: 'pinehollow.example',
    searchListings: [
      {
        title: 'Weekend availability · Pine Hollow Campsite',
        url: 'https://pinehollow.example/',
        snippet: 'Twenty-four lakeside pitches under old pines.',
        keywords: ['camp', 'camping', 'campground'],
      },
    ],
    setFreePitchCount: (count) => void (freePitchCount = count),
    handleRequest: () => ({
      body: `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Weekend availability · Pine Hollow Campsite</title><link rel="icon" href="data:,"><style>${STYLES}</style>
        <header>Pine Hollow</header><main><h1>Weekend availability</h1><ul>${WEEKENDS.map(renderWeekend).join('')}</ul>
        <p>Cancelled pitches appear here first. Check-in is from 2 PM.</p></main></html>`,
    }),
  };
}
