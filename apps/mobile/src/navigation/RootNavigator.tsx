import { useStore } from '@nanostores/react';
import { NavigationContainer } from '@react-navigation/native';

import { LaunchFailureScreen, LaunchScreen } from '@/features/onboarding';
import { EraseScreen, UnpairSheets } from '@/features/unpair';
import { ToastProvider } from '@/shared/components';
import { useAppService } from '@/shared/hooks';

import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';
import { useRetainedNavigationState } from './useRetainedNavigationState';
import { useRouteGroup } from './useRouteGroup';

export function RootNavigator() {
  const appService = useAppService();
  const appState = useStore(appService.state);
  const routeGroup = useRouteGroup(appState);
  const retainedStateProps = useRetainedNavigationState(appState.status);
  const navigationTheme = useNavigationTheme();

  if (appState.status === 'launching') return <LaunchScreen />;

  if (appState.status === 'erasing') return <EraseScreen reason={appState.reason} />;

  if (appState.status === 'launchFailed') {
    return <LaunchFailureScreen reason={appState.reason} onRetry={() => appService.launch()} />;
  }

  // Locking changes the key, which unmounts every screen, dialog and toast in one commit.
  // A change of routes inside one navigator would keep content visible during the transition.
  return (
    <ToastProvider key={routeGroup === 'locked' ? 'locked' : 'unlocked'}>
      <NavigationContainer theme={navigationTheme} {...retainedStateProps}>
        <RootStack routeGroup={routeGroup} />
        {routeGroup === 'conversation' && <UnpairSheets />}
      </NavigationContainer>
    </ToastProvider>
  );
}
