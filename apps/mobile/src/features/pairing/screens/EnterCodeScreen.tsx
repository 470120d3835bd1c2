import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import { Button, ConfirmationDialog, Notice, Screen } from '@/shared/components';

import { ConnectionNotice } from '../components/ConnectionNotice';
import { StepHeader } from '../components/StepHeader';
import { SuggestionBar } from '../components/SuggestionBar';
import { WordField } from '../components/WordField';
import { WordGrid } from '../components/WordGrid';
import { useCancelPairingOnLeave } from '../hooks/useCancelPairingOnLeave';
import { useCodeForm } from '../hooks/useCodeForm';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useLeaveConfirmation } from '../hooks/useLeaveConfirmation';
import { styles } from './styles/EnterCodeScreen.styles';

export function EnterCodeScreen({ navigation }: RootScreenProps<'EnterCode'>) {
  const form = useCodeForm();
  const { isShort } = useLayoutSize();
  const leaveConfirmation = useLeaveConfirmation(form.fields.some(({ word }) => word !== ''));
  useCancelPairingOnLeave();

  // A short screen has space for only one row above the keyboard.
  const hasSuggestions = form.suggestions.length > 0;
  const isJoinVisible = !isShort || !hasSuggestions;
  const isSuggestionBarVisible = !isShort || hasSuggestions;

  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={
        <>
          {isJoinVisible && (
            <Button
              label="Join"
              disabled={!form.canJoin}
              isLoading={form.isJoining}
              onPress={() => void form.joinRoom()}
            />
          )}
          {isSuggestionBarVisible && (
            <SuggestionBar words={form.suggestions} onSelect={form.selectSuggestion} />
          )}
        </>
      }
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
      <View style={styles.notice}>
        {form.errorMessage ? <Notice tone="danger" {...form.errorMessage} /> : <ConnectionNotice />}
      </View>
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
