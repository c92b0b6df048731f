import type { ReactNode } from 'react';
import { selectCurrentContent } from '../../../src/core/system-widgets/SystemWidgets';
import { useObservable } from '../../../src/screens/services/useObservable';
import type { PanelSectionProps } from '../PanelSectionProps';

const WIDGET_STYLE = {
  width: '100%',
  height: 'auto',
  padding: 12,
  borderRadius: 16,
  textAlign: 'left',
} as const;

export function SystemWidgetsSection({ preview }: PanelSectionProps): ReactNode {
  const { systemWidgets, incomingUrl$, clock } = preview.platform;
  const timelines = useObservable(() => systemWidgets.timelines$, [systemWidgets]) ?? {};
  const contents = Object.values(timelines).flatMap(
    (timeline) => selectCurrentContent(timeline, clock.getNow()) ?? [],
  );
  return (
    <div className="buttons">
      {contents.map(({ heading, rows, emptyText, url }) => (
        <button key={heading} style={WIDGET_STYLE} onClick={() => incomingUrl$.next(url)}>
          <b>{heading}</b>
          {rows.length === 0 && <div>{emptyText}</div>}
          {rows.map(({ title, detail }, index) => (
            <div key={index}>
              {title} · {detail}
            </div>
          ))}
        </button>
      ))}
    </div>
  );
}
