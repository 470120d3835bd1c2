import { createContext } from 'react';

import type { AppService } from '@/services';

export const AppServiceContext = createContext<AppService | null>(null);
