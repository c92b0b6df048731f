import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { userProfileSetting, type UserProfile } from '../../core/profile/UserProfile';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import type { TextFieldProps } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useDiscardConfirmation } from '../navigation/useDiscardConfirmation';
import { useCompleteOnboarding } from '../onboarding/useCompleteOnboarding';
import { useFailureToast } from '../services/useFailureToast';
import { useServices } from '../services/useServices';
import { useSetting } from '../services/useSetting';
import { userProfileInputSchema } from './userProfileInputSchema';

const FIELDS: readonly (TextFieldProps & { name: keyof UserProfile })[] = [
  { name: 'firstName', label: 'First name', autoComplete: 'given-name' },
  { name: 'lastName', label: 'Last name', autoComplete: 'family-name' },
  {
    name: 'email',
    label: 'Email',
    autoComplete: 'email',
    inputMode: 'email',
    autoCapitalize: 'none',
  },
  { name: 'phone', label: 'Phone', autoComplete: 'tel', inputMode: 'tel' },
  { name: 'street', label: 'Street address', autoComplete: 'street-address' },
  {
    name: 'city',
    label: 'City',
    textContentType: 'addressCity',
    autoComplete: 'postal-address-locality',
  },
  {
    name: 'region',
    label: 'State or region',
    textContentType: 'addressState',
    autoComplete: 'postal-address-region',
  },
  {
    name: 'postalCode',
    label: 'Postal code',
    autoComplete: 'postal-code',
    autoCapitalize: 'characters',
  },
  { name: 'country', label: 'Country', autoComplete: 'country' },
];

export function UserProfileScreen({ route, navigation }: ScreenProps<'UserProfile'>): ReactElement {
  const profile = useSetting(userProfileSetting);
  if (!profile) {
    return (
      <Screen header={<Header title="Your details" onBack={navigation.goBack} />}>
        <Skeleton />
      </Screen>
    );
  }
  return <UserProfileForm profile={profile} isOnboarding={route.params?.isOnboarding ?? false} />;
}

interface UserProfileFormProps {
  profile: UserProfile;
  isOnboarding: boolean;
}

function UserProfileForm({ profile, isOnboarding }: UserProfileFormProps): ReactElement {
  const { settings, device } = useServices();
  const navigation = useAppNavigation();
  const completeOnboarding = useCompleteOnboarding();
  const reportFailure = useFailureToast();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(userProfileInputSchema),
    defaultValues: profile,
    mode: 'onTouched',
  });
  const leaveForm = useDiscardConfirmation(formState.isDirty);

  async function storeProfile(input: UserProfile): Promise<void> {
    await settings.setSetting(userProfileSetting, input);
    device.systemUi.playHaptic('success');
    leaveForm(isOnboarding ? completeOnboarding : navigation.goBack);
  }

  function submitForm(): void {
    reportFailure(handleSubmit(storeProfile)(), 'Couldn’t save your details. Try again.');
  }

  return (
    <Screen
      header={<Header title="Your details" onBack={navigation.goBack} />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Save" isLoading={formState.isSubmitting} onPress={submitForm} />
          {isOnboarding && !formState.isDirty && (
            <Button
              label="Skip for now"
              variant="plain"
              size="small"
              onPress={completeOnboarding}
            />
          )}
        </>
      }
    >
      <Text variant="small" color="textSecondary" style={styles.introduction}>
        Enter these once and the assistant fills in forms for you. Every field is optional.
      </Text>
      {FIELDS.map((field, index) => {
        const nextField = FIELDS[index + 1];
        return (
          <FormTextField
            key={field.name}
            control={control}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={nextField ? () => setFocus(nextField.name) : submitForm}
            {...field}
          />
        );
      })}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  introduction: { paddingHorizontal: SPACING.xs },
});
