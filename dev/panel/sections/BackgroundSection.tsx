import type { ReactNode } from 'react';
import { useObservable } from '../../../src/screens/services/useObservable';
import type { PanelSectionProps } from '../PanelSectionProps';
import { PanelSelect } from '../PanelSelect';

export function BackgroundSection({ preview }: PanelSectionProps): ReactNode {
  const { backgroundExecution, appLifecycle } = preview.platform;
  const status = useObservable(() => backgroundExecution.status$, [backgroundExecution]);
  const isActive = useObservable(() => appLifecycle.isActive$, [appLifecycle]);
  return (
    <>
      <PanelSelect
        label="Off screen, jobs"
        value$={backgroundExecution.isAvailable$}
        options={[
          [true, 'Continue'],
          [false, 'Pause'],
        ]}
      />
      <p>{status ? `${status.title} · ${status.subtitle}` : 'No job is running'}</p>
      <div className="buttons">
        <button onClick={() => preview.setActive(!isActive)}>
          {isActive ? 'Leave the app' : 'Return to the app'}
        </button>
      </div>
    </>
  );
}
