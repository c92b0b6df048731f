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
