import { Controller, useFormState, type UseFormReturn } from 'react-hook-form';

import { SecretField } from './SecretField';

interface ConfirmedSecretFieldsProps {
  form: UseFormReturn<{ secret: string; confirmation: string }>;
  secretLabel: string;
  confirmationLabel: string;
  hint: string;
  onSubmit: () => void;
}

/** Two masked fields for a new secret and its confirmation. The parent sets the gap between them. */
export function ConfirmedSecretFields({
  form: { control, setFocus },
  secretLabel,
  confirmationLabel,
  hint,
  onSubmit,
}: ConfirmedSecretFieldsProps) {
  const { errors, isValid } = useFormState({ control });

  return (
    <>
      <Controller
        control={control}
        name="secret"
        rules={{ deps: 'confirmation' }}
        render={({ field }) => (
          <SecretField
            ref={field.ref}
            label={secretLabel}
            value={field.value}
            errorMessage={errors.secret?.message}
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
        render={({ field }) => (
          <SecretField
            ref={field.ref}
            label={confirmationLabel}
            value={field.value}
            errorMessage={errors.confirmation?.message}
            hint={errors.secret ? undefined : hint}
            isValid={isValid}
            returnKeyType="go"
            onChangeText={field.onChange}
            onSubmitEditing={onSubmit}
          />
        )}
      />
    </>
  );
}
