import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_BASE_NAME_LENGTH, splitFileName } from '../../core/files/fileNames';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/Toast';
import type { ScreenProps } from '../navigation/routes';
import { useServices } from '../services/useServices';

const formSchema = z.object({
  baseName: z
    .string()
    .trim()
    .min(1, 'Enter a name')
    .max(MAX_BASE_NAME_LENGTH, `Use up to ${MAX_BASE_NAME_LENGTH} characters`),
});

export function FileRenameScreen({ route, navigation }: ScreenProps<'FileRename'>): ReactElement {
  const { files } = useServices();
  const showToast = useToast();
  const { baseName, extension } = splitFileName(route.params.name);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { baseName },
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      const { name } = await files.renameFile(route.params.fileId, values.baseName);
      // The name is adjusted when it is in use or has a reserved character.
      if (splitFileName(name).baseName !== values.baseName)
        showToast({ message: `Saved as ${name}` });
      navigation.goBack();
    } catch {
      setError('baseName', { message: 'Couldn’t rename the file. Try again.' });
    }
  });

  return (
    <Sheet
      title="Rename"
      onClose={navigation.goBack}
      footer={
        <Button label="Save" isLoading={formState.isSubmitting} onPress={() => void submitForm()} />
      }
    >
      <FormTextField
        control={control}
        name="baseName"
        label="Name"
        hint={extension ? `It stays a .${extension} file.` : undefined}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
