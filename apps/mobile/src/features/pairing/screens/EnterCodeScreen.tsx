import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { RootScreenProps } from '@/navigation/routes';
import { ConfirmationDialog, Notice, Screen } from '@/shared/components';
import { useLeaveConfirmation } from '@/shared/hooks';

import { CodeFormFooter } from '../components/CodeFormFooter';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { StepHeader } from '../components/StepHeader';
import { WordField } from '../components/WordField';
import { WordGrid } from '../components/WordGrid';
import { useCancelPairingOnLeave } from '../hooks/useCancelPairingOnLeave';
import { useCodeForm } from '../hooks/useCodeForm';
import { styles } from './styles/EnterCodeScreen.styles';

export function EnterCodeScreen({ navigation }: RootScreenProps<'EnterCode'>) {
  const form = useCodeForm();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const leaveConfirmation = useLeaveConfirmation(form.fields.some(({ word }) => word !== ''));
  useCancelPairingOnLeave();

  const errorNotice = form.errorMessage && <Notice tone="danger" {...form.errorMessage} />;
  // The keyboard covers the space below the fields, so an error replaces an inactive footer.
  const isFooterActive = form.canJoin || form.suggestions.length > 0;
  const isErrorInFooter = errorNotice !== undefined && isKeyboardVisible && !isFooterActive;

  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={isErrorInFooter ? errorNotice : <CodeFormFooter form={form} />}
    >
      <StepHeader step={1} title="Type what you hear" description="Six words, in order." />
      <WordGrid>
        {form.fields.map(({ word, isInvalid }, index) => (
          <WordField
            key={index}
            ref={(input) => form.registerInput(index, input)}
            index={index}
            word={word}
            isInvalid={isInvalid}
            returnKeyType={form.canJoin ? 'go' : 'next'}
            onChangeText={(text) => form.changeWord(index, text)}
            onFocus={() => form.setFocusedIndex(index)}
            onSubmitEditing={() => form.submitWord(index)}
            onBackspaceWhenEmpty={() => form.focusPreviousField(index)}
          />
        ))}
      </WordGrid>
      {!isErrorInFooter && <View style={styles.notice}>{errorNotice ?? <ConnectionNotice />}</View>}
      <ConfirmationDialog
        isVisible={leaveConfirmation.isPending}
        title="Discard these words?"
        message="If you go back, you'll need to type them again."
        confirmLabel="Discard"
        cancelLabel="Keep typing"
        isDestructive
        onConfirm={leaveConfirmation.confirmLeave}
        onCancel={leaveConfirmation.cancelLeave}
      />
    </Screen>
  );
}
