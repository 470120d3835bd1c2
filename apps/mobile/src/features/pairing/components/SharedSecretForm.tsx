import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { MIN_SHARED_SECRET_LENGTH } from '@/services';
import { Button, Notice, Screen, SecretField } from '@/shared/components';
import { triggerErrorHaptic } from '@/shared/utils';

import { sharedSecretSchema } from '../utils/sharedSecretSchema';
import { ConnectionNotice } from './ConnectionNotice';
import { StepHeader } from './StepHeader';
import { styles } from './styles/SharedSecretForm.styles';

interface SharedSecretFormProps {
  onSubmit: (secret: string) => void;
  onBack: () => void;
}

export function SharedSecretForm({ onSubmit, onBack }: SharedSecretFormProps) {
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isValid },
  } = useForm({
    resolver: zodResolver(sharedSecretSchema),
    defaultValues: { secret: '', confirmation: '' },
  });
  const submitForm = handleSubmit(({ secret }) => onSubmit(secret), triggerErrorHaptic);

  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Compare secrets" onPress={() => void submitForm()} />}
    >
      <StepHeader
        step={2}
        title="Your shared secret"
        description="Agree on something only you two would know, and both type it. It never leaves this phone."
      />
      <ConnectionNotice />
      <View style={styles.fields}>
        <Controller
          control={control}
          name="secret"
          rules={{ deps: 'confirmation' }}
          render={({ field, fieldState }) => (
            <SecretField
              ref={field.ref}
              label="Secret"
              value={field.value}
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
              label="Confirm"
              value={field.value}
              errorMessage={fieldState.error?.message}
              hint={`At least ${MIN_SHARED_SECRET_LENGTH} characters. Capitals don't matter.`}
              isValid={isValid}
              returnKeyType="go"
              onChangeText={field.onChange}
              onSubmitEditing={() => void submitForm()}
            />
          )}
        />
      </View>
      <Notice tone="info" message="If the secrets match, you know that no one is in the middle." />
    </Screen>
  );
}
