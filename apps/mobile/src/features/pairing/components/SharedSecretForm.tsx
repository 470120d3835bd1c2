import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { MIN_SHARED_SECRET_LENGTH } from '@/services';
import { Button, ConfirmedSecretFields, Notice, Screen } from '@/shared/components';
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
  const form = useForm({
    resolver: zodResolver(sharedSecretSchema),
    defaultValues: { secret: '', confirmation: '' },
  });
  const submitForm = form.handleSubmit(({ secret }) => onSubmit(secret), triggerErrorHaptic);

  return (
    <Screen
      onBack={onBack}
      footer={<Button label="Compare secrets" onPress={() => void submitForm()} />}
    >
      <StepHeader
        step={2}
        title="Your shared secret"
        description="Agree on something only you two know, and both type it."
      />
      <ConnectionNotice />
      <View style={styles.fields}>
        <ConfirmedSecretFields
          form={form}
          secretLabel="Secret"
          confirmationLabel="Confirm"
          hint={`${MIN_SHARED_SECRET_LENGTH}+ characters. Capitals don't matter.`}
          onSubmit={() => void submitForm()}
        />
      </View>
      <Notice tone="info" message="It's never sent. A match proves that no one is in the middle." />
    </Screen>
  );
}
