import type { ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';

export function DataSection({ preview }: PanelSectionProps): ReactNode {
  function loadSampleData(): void {
    preview.isSampleDataRequested$.next(true);
    location.reload();
  }

  async function resetDevice(): Promise<void> {
    await preview.eraseDevice();
    location.reload();
  }

  return (
    <div className="buttons">
      <button onClick={loadSampleData}>Load sample data</button>
      <button onClick={() => location.reload()}>Relaunch</button>
      <button onClick={resetDevice}>Reset</button>
    </div>
  );
}
