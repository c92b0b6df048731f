import { DateTime, Duration } from 'luxon';
import { useEffect, useState, type ReactNode } from 'react';
import type { PanelSectionProps } from '../PanelSectionProps';

const INCREMENTS = {
  '+10 min': Duration.fromObject({ minutes: 10 }),
  '+1 hour': Duration.fromObject({ hours: 1 }),
  '+1 day': Duration.fromObject({ days: 1 }),
  '+1 week': Duration.fromObject({ weeks: 1 }),
};
const REFRESH_INTERVAL_MS = 1000;

export function ClockSection({ preview }: PanelSectionProps): ReactNode {
  const { clock } = preview.platform;
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => clock.setTimer(() => setNow(clock.getNow()), REFRESH_INTERVAL_MS), [clock, now]);

  return (
    <>
      <p>{DateTime.fromMillis(now).toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY)}</p>
      <div className="buttons">
        {Object.entries(INCREMENTS).map(([label, duration]) => (
          <button key={label} onClick={() => preview.advanceTime(duration.toMillis())}>
            {label}
          </button>
        ))}
      </div>
    </>
  );
}
