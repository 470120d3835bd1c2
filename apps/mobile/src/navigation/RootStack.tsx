import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { ChatScreen } from '@/features/chat';
import {
  BiometricOfferScreen,
  ChangePasscodeScreen,
  ForgotPasscodeScreen,
  PasscodeOfferScreen,
  PasscodeOptionsScreen,
  RemovePasscodeScreen,
  SetPasscodeScreen,
  UnlockScreen,
} from '@/features/lock';
import { MediaPreviewScreen, MediaViewerScreen } from '@/features/media';
import { WelcomeScreen } from '@/features/onboarding';
import {
  EnterCodeScreen,
  PairChoiceScreen,
  PairingFailureScreen,
  PairingSuccessScreen,
  SharedSecretScreen,
  ShowCodeScreen,
} from '@/features/pairing';
import { SearchScreen } from '@/features/search';
import {
  FingerprintScreen,
  NicknameScreen,
  PrivacyScreen,
  SettingsScreen,
} from '@/features/settings';
import { StarredScreen } from '@/features/starred';
import { MediaStorageScreen } from '@/features/storage';
import { UnpairScreen } from '@/features/unpair';

import type { RootStackParamList } from './routes';
import type { RouteGroup } from './useRouteGroup';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FADE = { animation: 'fade' } as const;
// Not modals: iOS presents those above toasts, and dismisses them with an animation on lock.
// The back swipe would compete with paging and seeking.
const MEDIA_OPTIONS = { ...FADE, animationDuration: 200, gestureEnabled: false };

/**
 * Registers only the routes of `routeGroup`, so no gesture or stale call can reach the others.
 * When the group changes, the history is discarded and the group's first route is displayed.
 * `navigationKey` extends that to the routes which two groups share.
 */
export function RootStack({ routeGroup }: { routeGroup: RouteGroup }) {
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
      <Stack.Group navigationKey={routeGroup}>
        {routeGroup === 'onboarding' && (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} options={FADE} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
          </>
        )}
        {routeGroup === 'locked' && (
          <>
            <Stack.Screen name="Unlock" component={UnlockScreen} />
            <Stack.Screen name="ForgotPasscode" component={ForgotPasscodeScreen} />
          </>
        )}
        {routeGroup === 'pairingCode' && (
          <>
            <Stack.Screen name="PairChoice" component={PairChoiceScreen} options={FADE} />
            <Stack.Screen name="ShowCode" component={ShowCodeScreen} />
            <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          </>
        )}
        {routeGroup === 'sharedSecret' && (
          <Stack.Screen name="SharedSecret" component={SharedSecretScreen} />
        )}
        {routeGroup === 'pairingSuccess' && (
          <>
            <Stack.Screen name="PairingSuccess" component={PairingSuccessScreen} options={FADE} />
            <Stack.Screen name="PasscodeOffer" component={PasscodeOfferScreen} />
          </>
        )}
        {routeGroup === 'pairingFailure' && (
          <Stack.Screen name="PairingFailure" component={PairingFailureScreen} options={FADE} />
        )}
        {routeGroup === 'conversation' && (
          <>
            <Stack.Screen name="Chat" component={ChatScreen} options={FADE} />
            <Stack.Screen
              name="MediaPreview"
              component={MediaPreviewScreen}
              options={MEDIA_OPTIONS}
            />
            <Stack.Screen
              name="MediaViewer"
              component={MediaViewerScreen}
              options={MEDIA_OPTIONS}
            />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Nickname" component={NicknameScreen} />
            <Stack.Screen name="MediaStorage" component={MediaStorageScreen} />
            <Stack.Screen name="Starred" component={StarredScreen} />
            <Stack.Screen name="Fingerprint" component={FingerprintScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="PasscodeOptions" component={PasscodeOptionsScreen} />
            <Stack.Screen name="ChangePasscode" component={ChangePasscodeScreen} />
            <Stack.Screen name="RemovePasscode" component={RemovePasscodeScreen} />
            <Stack.Screen name="Unpair" component={UnpairScreen} />
          </>
        )}
        {(routeGroup === 'pairingSuccess' || routeGroup === 'conversation') && (
          <>
            <Stack.Screen name="SetPasscode" component={SetPasscodeScreen} />
            <Stack.Screen name="BiometricOffer" component={BiometricOfferScreen} />
          </>
        )}
      </Stack.Group>
    </Stack.Navigator>
  );
}
