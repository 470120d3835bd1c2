import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_PASSCODE_ATTEMPTS, MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '@/services';
import { Button, FormHeader, Notice, Screen, SecretField } from '@/shared/components';
import { useToast } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';

import { newPasscodeSchema } from '../utils/newPasscodeSchema';
import { styles } from './styles/PasscodeForm.styles';

interface NewPasscodeFormProps {
  title: string;
  onSubmit: (passcode: string) => Promise<void>;
  onBack: () => void;
}

export function NewPasscodeForm({ title, onSubmit, onBack }: NewPasscodeFormProps) {
  const { showErrorToast } = useToast();
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(newPasscodeSchema),
    defaultValues: { passcode: '', confirmation: '' },
  });
  const { isSubmitting, isValid } = formState;

  function submitForm() {
    if (isSubmitting) return;
    const validateAndSave = handleSubmit(({ passcode }) => onSubmit(passcode), triggerErrorHaptic);
    validateAndSave().catch(() =>
      showErrorToast("Your passcode couldn't be saved, so nothing has changed. Try again."),
    );
  }

  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Save passcode" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormHeader
        title={title}
        description={`Nobody can reset it, and ${MAX_PASSCODE_ATTEMPTS} wrong attempts erase the conversation on this phone.`}
      />
      <View style={styles.fields}>
        <Controller
          control={control}
          name="passcode"
          rules={{ deps: 'confirmation' }}
          render={({ field, fieldState }) => (
            <SecretField
              ref={field.ref}
              value={field.value}
              label="New passcode"
              errorMessage={fieldState.error?.message}
              autoFocus
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={field.onChange}
              onSubmitEditing={() => setFocus('confirmation')}
            />
          )}
        />
        <Controller
          control={control}
          name="confirmation"
          render={({ field, fieldState }) => (
            <SecretField
              ref={field.ref}
              value={field.value}
              label="Confirm passcode"
              errorMessage={fieldState.error?.message}
              hint={`${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} characters. Capitals matter.`}
              isValid={isValid}
              returnKeyType="done"
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          )}
        />
        <Notice tone="info" message="It never leaves this phone." />
      </View>
    </Screen>
  );
}
