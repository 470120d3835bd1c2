import { invariant } from 'es-toolkit';
import { useContext } from 'react';

import type { AppService } from '@/services';

import { AppServiceContext } from '../context/AppServiceContext';

export function useAppService(): AppService {
  const appService = useContext(AppServiceContext);
  invariant(appService, 'useAppService requires an AppServiceContext ancestor');
  return appService;
}
