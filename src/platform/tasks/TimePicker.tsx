import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { parseTime } from '../../core/tasks/Schedule';
import type { TimePickerProps } from '../../core/tasks/TimePickerProps';

/** Inline wheels on iOS, and a dialog on Android. */
export function TimePicker({ time, onChange, onClose }: TimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      presentation="dialog"
      value={DateTime.fromObject(parseTime(time)).toJSDate()}
      onDismiss={onClose}
      onValueChange={(_event, date) => {
        onChange(DateTime.fromJSDate(date).toISOTime()?.slice(0, 5) ?? time);
        if (isDialog) onClose();
      }}
    />
  );
}
