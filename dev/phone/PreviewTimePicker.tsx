import type { ReactElement } from 'react';
import type { TimePickerProps } from '../../src/core/tasks/TimePickerProps';

export function PreviewTimePicker({ time, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label="Time of day"
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        margin: '0 16px 16px',
        padding: 12,
        border: 0,
        borderRadius: 12,
        fontSize: 20,
        fontFamily: 'inherit',
      }}
    />
  );
}
