import { useStore } from '@nanostores/react';
import { NavigationContainer } from '@react-navigation/native';

import { LaunchFailureScreen, LaunchScreen } from '@/features/onboarding';
import { useAppService } from '@/shared/hooks';

import { RootStack } from './RootStack';
import { useNavigationTheme } from './useNavigationTheme';
import { useRouteGroup } from './useRouteGroup';

export function RootNavigator() {
  const appService = useAppService();
  const appState = useStore(appService.state);
  const routeGroup = useRouteGroup(appState.status === 'ready' ? appState.session : null);
  const navigationTheme = useNavigationTheme();

  if (appState.status === 'launching') return <LaunchScreen />;

  if (appState.status === 'launchFailed') {
    return (
      <LaunchFailureScreen reason={appState.reason} onRetry={() => void appService.launch()} />
    );
  }

  return (
    <NavigationContainer theme={navigationTheme}>
      <RootStack routeGroup={routeGroup} />
    </NavigationContainer>
  );
}
