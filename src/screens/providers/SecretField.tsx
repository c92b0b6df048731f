import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { FormTextField } from '../../ui/FormTextField';
import { IconButton } from '../../ui/IconButton';

interface SecretFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  placeholder: string;
  onSubmitEditing: () => void;
}

export function SecretField<Values extends FieldValues>(
  props: SecretFieldProps<Values>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...props}
      hint="Stored only in this phone’s keychain."
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide key' : 'Show key'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
