import { useState, type ReactElement } from 'react';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptSheetProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'inputMode' | 'multiline' | 'maxLength'
> {
  title: string;
  initialText: string;
  submitLabel: string;
  /** Resolves with a message to show beside the field, or with undefined to close the sheet. */
  onSubmit: (text: string) => Promise<string | undefined>;
  onClose: () => void;
}

/** A sheet with one text field. It is visible while it is mounted. */
export function TextPromptSheet({
  title,
  initialText,
  submitLabel,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitText(): Promise<void> {
    setIsSubmitting(true);
    const message = await onSubmit(text).catch(() => 'That didn’t work. Try again.');
    setIsSubmitting(false);
    setErrorMessage(message);
    if (message === undefined) onClose();
  }

  return (
    <ModalSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button label={submitLabel} isLoading={isSubmitting} onPress={() => void submitText()} />
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={fieldProps.multiline ? undefined : () => void submitText()}
      />
    </ModalSheet>
  );
}
