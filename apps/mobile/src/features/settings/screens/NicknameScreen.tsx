import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import type { RootScreenProps } from '@/navigation/routes';
import {
  Button,
  ConfirmationDialog,
  Halo,
  HeadingBlock,
  PeerAvatar,
  Screen,
  TextField,
} from '@/shared/components';
import { useConversation, useIsShortWindow, useLeaveConfirmation, useToast } from '@/shared/hooks';
import { triggerErrorHaptic } from '@/shared/utils';

import { nicknameSchema } from '../utils/nicknameSchema';
import { styles } from './styles/NicknameScreen.styles';

export function NicknameScreen({ navigation }: RootScreenProps<'Nickname'>) {
  const { settings } = useConversation();
  const { showErrorToast } = useToast();
  const isShortWindow = useIsShortWindow();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nicknameSchema),
    defaultValues: { nickname: settings.nickname.get() ?? '' },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control, name: 'nickname' });
  const { isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const leaveConfirmation = useLeaveConfirmation(isDirty && !isSubmitSuccessful);
  const typedNickname = field.value.trim();

  // Runs after the render that turns the leave confirmation off.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  function saveNickname() {
    handleSubmit(({ nickname }) => settings.setNickname(nickname), triggerErrorHaptic)().catch(() =>
      showErrorToast("That nickname couldn't be saved. Try again."),
    );
  }

  return (
    <Screen
      onBack={() => navigation.goBack()}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={saveNickname} />}
    >
      <View style={isShortWindow ? styles.compactHeader : styles.header}>
        {!isShortWindow && (
          <Halo size={124}>
            <PeerAvatar nickname={typedNickname} size="large" />
          </Halo>
        )}
        <HeadingBlock
          title="What do you call them?"
          description="It stays on this phone, so only you see it."
        />
      </View>
      <TextField
        label="Nickname"
        value={field.value}
        placeholder="Your person"
        hint="Leave it empty to use “Your person”."
        errorMessage={fieldState.error?.message}
        leading={
          isShortWindow && (
            <View style={styles.fieldAvatar}>
              <PeerAvatar nickname={typedNickname} />
            </View>
          )
        }
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={field.onChange}
        onSubmitEditing={saveNickname}
      />
      <ConfirmationDialog
        isVisible={leaveConfirmation.isPending}
        title="Discard your changes?"
        message="This nickname isn't saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={leaveConfirmation.confirmLeave}
        onCancel={leaveConfirmation.cancelLeave}
      />
    </Screen>
  );
}
