import { DateTime, Info } from 'luxon';
import { useState, type ReactElement } from 'react';
import {
  useController,
  useFormState,
  useWatch,
  type Control,
  type FieldPathByValue,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { parseTime } from '../../core/tasks/Schedule';
import type { TaskInput } from '../../core/tasks/Task';
import { Chips } from '../../ui/Chips';
import { FormTextField } from '../../ui/FormTextField';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { ModalSheet } from '../../ui/ModalSheet';
import { SectionHeader } from '../../ui/SectionHeader';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';
import { ModelList } from '../models/ModelList';
import { useModel } from '../models/useModel';
import { useObservable } from '../services/useObservable';
import { usePlatformViews } from '../services/usePlatformViews';
import { useServices } from '../services/useServices';
import { hasPriceCondition, type TaskFormValues } from './taskFormSchema';

interface FieldsProps {
  control: Control<TaskFormValues, unknown, TaskInput>;
}

interface ToggleRowProps extends FieldsProps {
  name: FieldPathByValue<TaskFormValues, boolean>;
  title: string;
  subtitle?: string;
}

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

const WEEKDAY_OPTIONS = Info.weekdays('short', { locale: 'en-US' }).map((label, index) => ({
  value: index + 1,
  label,
}));

function ToggleRow({ control, name, title, subtitle }: ToggleRowProps): ReactElement {
  const { field } = useController({ control, name, rules: { deps: ['hasDescription'] } });
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Toggle label={title} isOn={field.value} onChange={field.onChange} />}
    />
  );
}

export function ConditionFields({ control }: FieldsProps): ReactElement {
  const values = useWatch({ control });
  const errorMessage = useFormState({ control }).errors.hasDescription?.message;
  return (
    <>
      <ListGroup title="Tell me when">
        <ToggleRow control={control} name="hasPriceDrop" title="The price drops" />
        <ToggleRow control={control} name="hasPriceLimit" title="It’s below a price" />
        <ToggleRow control={control} name="hasBackInStock" title="It’s back in stock" />
        <ToggleRow
          control={control}
          name="hasDescription"
          title="Something else"
          subtitle="Your model judges it on each check"
        />
      </ListGroup>
      {errorMessage && (
        <Text role="alert" variant="caption" color="danger" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      {values.hasPriceLimit && (
        <FormTextField
          control={control}
          name="limit"
          label="Target price"
          hint="In the currency that the page shows"
          inputMode="decimal"
        />
      )}
      {hasPriceCondition(values) && (
        <FormTextField
          control={control}
          name="variant"
          label="Size or option"
          placeholder="Optional"
          hint="As the page writes it"
          autoCorrect={false}
        />
      )}
      {values.hasDescription && (
        <FormTextField
          control={control}
          name="description"
          label="What to look for"
          hint="Leave it empty to use the instruction"
          multiline
        />
      )}
    </>
  );
}

export function ScheduleFields({ control }: FieldsProps): ReactElement {
  const { languageTag } = useServices().device.locale;
  const { TimePicker } = usePlatformViews();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const frequency = useController({ control, name: 'frequency' }).field;
  const weekday = useController({ control, name: 'weekday' }).field;
  const time = useController({ control, name: 'time' }).field;
  const timeText = DateTime.fromObject(parseTime(time.value), {
    locale: languageTag,
    zone: 'utc',
  }).toLocaleString(DateTime.TIME_SIMPLE);
  return (
    <>
      <SectionHeader title="Schedule" />
      <SegmentedControl
        label="How often"
        options={FREQUENCY_OPTIONS}
        value={frequency.value}
        onChange={frequency.onChange}
      />
      {frequency.value === 'weekly' && (
        <Chips
          isDense
          label="Day of the week"
          options={WEEKDAY_OPTIONS}
          value={weekday.value}
          onChange={weekday.onChange}
        />
      )}
      {frequency.value === 'monthly' && (
        <FormTextField
          control={control}
          name="dayOfMonth"
          label="Day of the month"
          hint="Shorter months use their last day"
          inputMode="numeric"
          maxLength={2}
        />
      )}
      <ListGroup>
        <ListRow title="Time" value={timeText} onPress={() => setIsPickerOpen(!isPickerOpen)} />
        {isPickerOpen && (
          <TimePicker
            time={time.value}
            onChange={time.onChange}
            onClose={() => setIsPickerOpen(false)}
          />
        )}
      </ListGroup>
    </>
  );
}

export function OptionFields({ control }: FieldsProps): ReactElement {
  const { models } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field } = useController({ control, name: 'modelId' });
  const model = useModel(field.value);
  const availableModels = useObservable(() => models.observeModels(), [models]) ?? [];

  function selectModel(modelId: string): void {
    field.onChange(modelId);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListGroup footer="A price check uses the model only when a page is unclear.">
        <ListRow
          title="Model"
          value={model?.displayName ?? 'None'}
          onPress={model ? () => setIsSheetOpen(true) : undefined}
        />
        <ToggleRow control={control} name="isNotificationEnabled" title="Notify me" />
      </ListGroup>
      <ModalSheet
        isVisible={isSheetOpen}
        title="Choose a model"
        layout="fixed"
        onClose={() => setIsSheetOpen(false)}
      >
        <ModelList
          models={availableModels.filter(({ toolSupport }) => toolSupport !== 'unsupported')}
          selectedModelId={model?.id}
          onSelect={selectModel}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({ error: { paddingHorizontal: SPACING.xs } });
