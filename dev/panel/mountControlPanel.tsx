import { createRoot } from 'react-dom/client';
import type { Preview } from '../phone/createPreview';
import { PANEL_SECTIONS } from './panelSections';

/** Renders the panel into the page around the phone frame. The bare phone page has none. */
export function mountControlPanel(preview: Preview): void {
  const panel = window.parent.document.getElementById('panel');
  if (!panel) return;
  const container = panel.ownerDocument.createElement('div');
  panel.replaceChildren(container);
  createRoot(container).render(
    <>
      <h1>Ai Task Agent</h1>
      <p>
        {window.isLivePreview
          ? 'Live mode: real providers and real sites.'
          : 'Scripted model and demo sites. Add Gemini with any key; one that starts with “bad” is rejected.'}
      </p>
      {Object.entries(PANEL_SECTIONS).map(([title, Section]) => (
        <section key={title} aria-label={title}>
          <h2>{title}</h2>
          <Section preview={preview} />
        </section>
      ))}
    </>,
  );
}
