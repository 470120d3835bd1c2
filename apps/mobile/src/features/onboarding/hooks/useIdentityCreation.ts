import { useTransition } from 'react';

import { useAppService, useToast } from '@/shared/hooks';

export function useIdentityCreation() {
  const appService = useAppService();
  const { showErrorToast } = useToast();
  const [isCreating, startTransition] = useTransition();

  function createIdentity() {
    startTransition(async () => {
      try {
        await appService.createIdentity();
      } catch {
        showErrorToast(
          "Sotto couldn't save your keys. Check that this phone has free space, then try again.",
        );
      }
    });
  }

  return { isCreating, createIdentity };
}
