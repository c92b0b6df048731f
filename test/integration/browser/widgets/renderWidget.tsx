import Autocomplete from '@mui/material/Autocomplete';
import Checkbox from '@mui/material/Checkbox';
import MenuItem from '@mui/material/MenuItem';
import TextField from '@mui/material/TextField';
import { EditorContent, useEditor } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import { useState, type ComponentType } from 'react';
import { DayPicker } from 'react-day-picker';
import { createRoot } from 'react-dom/client';
import { IMaskInput } from 'react-imask';
import AsyncSelect from 'react-select/async';
import Select from 'react-select';

interface WidgetProps {
  value: string;
  onChange(value: string): void;
}

const CITIES = ['Lisbon', 'Porto', 'Portland'];
const CITY_OPTIONS = CITIES.map((label) => ({ label }));

function loadCityOptions(query: string): Promise<typeof CITY_OPTIONS> {
  const options = CITY_OPTIONS.filter(({ label }) => label.startsWith(query));
  return new Promise((resolve) => setTimeout(resolve, 200, options));
}

function RichTextEditor({ onChange }: WidgetProps) {
  const editor = useEditor({
    extensions: [StarterKit],
    content: '<p>Old <strong>note</strong></p>',
    editorProps: { attributes: { 'aria-label': 'Note' } },
    onUpdate: ({ editor }) => onChange(editor.getText()),
  });
  return <EditorContent editor={editor} />;
}

const WIDGETS = {
  reactText: ({ value, onChange }) => (
    <input aria-label="City" value={value} onChange={({ target }) => onChange(target.value)} />
  ),
  reactDate: ({ value, onChange }) => (
    <input
      aria-label="Day"
      type="date"
      value={value}
      onChange={({ target }) => onChange(target.value)}
    />
  ),
  reactDiv: ({ onChange }) => <div onClick={() => onChange('Opened')}>Show more</div>,
  muiSelect: ({ value, onChange }) => (
    <TextField
      select
      fullWidth
      label="City"
      value={value}
      onChange={({ target }) => onChange(target.value)}
    >
      {CITIES.map((city) => (
        <MenuItem key={city} value={city}>
          {city}
        </MenuItem>
      ))}
    </TextField>
  ),
  muiAutocomplete: ({ onChange }) => (
    <Autocomplete
      options={CITIES}
      onChange={(_, city) => onChange(city ?? '')}
      renderInput={(props) => <TextField {...props} label="City" />}
    />
  ),
  muiCheckbox: ({ onChange }) => (
    <Checkbox
      slotProps={{ input: { 'aria-label': 'Terrace' } }}
      onChange={(_, isChecked) => onChange(String(isChecked))}
    />
  ),
  reactSelect: ({ onChange }) => (
    <Select
      aria-label="City"
      options={CITY_OPTIONS}
      onChange={(city) => onChange(city?.label ?? '')}
    />
  ),
  reactSelectWithoutSearch: ({ onChange }) => (
    <Select
      aria-label="City"
      isSearchable={false}
      options={CITY_OPTIONS}
      onChange={(city) => onChange(city?.label ?? '')}
    />
  ),
  asyncSelect: ({ onChange }) => (
    <AsyncSelect
      aria-label="City"
      loadOptions={loadCityOptions}
      onChange={(city) => onChange(city?.label ?? '')}
    />
  ),
  calendar: ({ onChange }) => (
    <DayPicker
      mode="single"
      numberOfMonths={2}
      defaultMonth={new Date(2031, 2)}
      onSelect={(day) => onChange(day?.toDateString() ?? '')}
    />
  ),
  maskedPhone: ({ onChange }) => (
    <IMaskInput aria-label="Phone" mask="+1 (000) 000-0000" onAccept={onChange} />
  ),
  richText: RichTextEditor,
} satisfies Record<string, ComponentType<WidgetProps>>;

export type WidgetName = keyof typeof WIDGETS;

/** Prints the React state, so that a test sees what the page accepted and not only the DOM. */
function Fixture({ Widget }: { Widget: ComponentType<WidgetProps> }) {
  const [value, setValue] = useState('');
  return (
    <>
      <Widget value={value} onChange={setValue} />
      <p>State: {value}</p>
    </>
  );
}

const container = document.querySelector('main')!;
createRoot(container).render(<Fixture Widget={WIDGETS[container.id as WidgetName]} />);
