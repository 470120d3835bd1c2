import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootStackParamList = {
  Welcome: undefined;
  PairChoice: undefined;
  ShowCode: undefined;
  EnterCode: undefined;
  SharedSecret: undefined;
  PairingSuccess: undefined;
  PairingFailure: undefined;
  /** `popTo('Chat', { focusMessageId })` scrolls to that message. */
  Chat: { focusMessageId?: string } | undefined;
  Search: undefined;
  Starred: undefined;
  MediaStorage: undefined;
  Nickname: undefined;
  MediaPreview: undefined;
  MediaViewer: { messageId: string; shouldAutoplay: boolean; canShowInChat?: boolean };
  Settings: undefined;
  Fingerprint: undefined;
  Unpair: undefined;
  Privacy: undefined;
  PasscodeOffer: undefined;
  SetPasscode: { enablesLockOnBackground: boolean } | undefined;
  BiometricOffer: undefined;
  PasscodeOptions: undefined;
  ChangePasscode: undefined;
  RemovePasscode: undefined;
  Unlock: undefined;
  ForgotPasscode: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
