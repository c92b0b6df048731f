import { useState, type ReactNode } from 'react';
import type { IntentRequest } from '../../../src/core/launch/LaunchPlatform';
import type { PanelSectionProps } from '../PanelSectionProps';
import { TRAIL_RUNNERS_URL } from '../../sites/shop/products';

const REQUEST_TEXT = 'Book a table for 4 at Osteria Luna tonight around 8';

export function LaunchSection({ preview }: PanelSectionProps): ReactNode {
  const { appIntents, shareInbox, incomingUrl$ } = preview.platform;
  const [dialog, setDialog] = useState<string>();

  async function performIntent(request: IntentRequest): Promise<void> {
    setDialog((await appIntents.performIntent(request)).dialog);
  }

  async function runFirstTask(): Promise<void> {
    const { tasks } = await appIntents.performIntent({ kind: 'list_tasks' });
    if (tasks?.[0]) await performIntent({ kind: 'run_task', taskId: tasks[0].id });
    else setDialog('There are no tasks.');
  }

  function shareFile(): void {
    const file = new Blob(['Item,Cost\nTent,120\nStove,45\n'], { type: 'text/csv' });
    shareInbox.shareContent({
      texts: [],
      files: [{ uri: URL.createObjectURL(file), name: 'Camping.csv', mediaType: file.type }],
    });
  }

  return (
    <>
      <div className="buttons">
        <button onClick={() => performIntent({ kind: 'ask', text: REQUEST_TEXT })}>
          Siri: book a table
        </button>
        <button onClick={runFirstTask}>Run first task</button>
        <button onClick={() => performIntent({ kind: 'run_due_checks' })}>Run due checks</button>
        <button onClick={() => shareInbox.shareContent({ texts: [TRAIL_RUNNERS_URL], files: [] })}>
          Share a link
        </button>
        <button onClick={shareFile}>Share a file</button>
        <button
          onClick={() =>
            incomingUrl$.next(`aitaskagent://draft?text=${encodeURIComponent(REQUEST_TEXT)}`)
          }
        >
          Open a draft link
        </button>
      </div>
      {dialog && <p>{dialog}</p>}
    </>
  );
}
