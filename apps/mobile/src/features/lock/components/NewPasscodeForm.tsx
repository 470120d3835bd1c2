import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { MAX_PASSCODE_ATTEMPTS, MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '@/services';
import { Button, ConfirmedSecretFields, FormHeader, Notice, Screen } from '@/shared/components';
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
  const form = useForm({
    resolver: zodResolver(newPasscodeSchema),
    defaultValues: { secret: '', confirmation: '' },
  });
  const { isSubmitting } = form.formState;

  function submitForm() {
    if (isSubmitting) return;
    const validateAndSave = form.handleSubmit(({ secret }) => onSubmit(secret), triggerErrorHaptic);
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
        <ConfirmedSecretFields
          form={form}
          secretLabel="New passcode"
          confirmationLabel="Confirm passcode"
          hint={`${MIN_PASSCODE_LENGTH} to ${MAX_PASSCODE_LENGTH} characters. Capitals matter.`}
          onSubmit={submitForm}
        />
        <Notice tone="info" message="Your passcode never leaves this phone." />
      </View>
    </Screen>
  );
}
