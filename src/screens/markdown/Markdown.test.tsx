import { expect, jest, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Image } from 'react-native';
import { createScreenServices } from '../../../test/support/renderScreen';
import { ToastProvider } from '../../ui/Toast';
import { ServicesContext } from '../services/useServices';
import { Markdown } from './Markdown';
import * as spansModule from './MarkdownSpans';

async function renderMarkdown(text: string): Promise<void> {
  const services = await createScreenServices();
  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <ServicesContext value={services}>
        <ToastProvider>{children}</ToastProvider>
      </ServicesContext>
    );
  }
  render(<Markdown text={text} />, { wrapper: Providers });
}

test('renders only the last block when a chunk is appended', async () => {
  const spansSpy = jest.spyOn(spansModule, 'MarkdownSpans');
  await renderMarkdown('# Title\n\nFirst\n\nSec');
  spansSpy.mockClear();

  screen.rerender(<Markdown text={'# Title\n\nFirst\n\nSecond'} />);

  expect(spansSpy.mock.calls.map(([{ tokens }]) => tokens[0]?.raw)).toEqual(['Second']);
});

test('renders a remote image as a link', async () => {
  await renderMarkdown('![Menu](https://tracker.example/pixel.png)');

  expect(screen.getByRole('link', { name: 'Menu' })).toBeTruthy();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test('renders a link with an app scheme as plain text', async () => {
  await renderMarkdown('[Run](shortcuts://run-shortcut)');

  expect(screen.getByText('Run')).toBeTruthy();
  expect(screen.queryByRole('link')).toBeNull();
});

test.each(['It was $34 and is now $56', 'From ~$5 to 6~7'])(
  'renders %j literally',
  async (text) => {
    await renderMarkdown(text);

    expect(screen.getByText(text)).toBeTruthy();
  },
);

test('formats bold text and a line break in a table cell', async () => {
  await renderMarkdown('| Plan |\n|---|\n| **Basic**<br>monthly |');

  expect(screen.getByText('Basic')).toHaveStyle({ fontWeight: '600' });
  expect(screen.getByText('Basic\nmonthly', { normalizer: (text) => text })).toBeTruthy();
});

test('colours the keywords of a code block', async () => {
  await renderMarkdown('```python\nimport os\n```');

  expect(await screen.findByText('import')).toHaveStyle({ color: '#B3261E' });
});
