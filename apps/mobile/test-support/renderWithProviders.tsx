import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import type { AppService } from '@/services';
import { ToastProvider } from '@/shared/components';
import { AppServiceContext } from '@/shared/context/AppServiceContext';
import { ThemeProvider } from '@/theme';

interface RenderOptions {
  /** Required by components that call `useAppService`, `useSession` or `useConversation`. */
  appService?: AppService;
}

export function renderWithProviders(element: ReactElement, { appService }: RenderOptions = {}) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <AppServiceContext value={appService ?? null}>
        <ThemeProvider colorScheme="light">
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </AppServiceContext>
    );
  }

  return render(element, { wrapper: Providers });
}
