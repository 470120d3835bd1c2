import { useStore } from '@nanostores/react';

import type { ConnectionStatus } from '@/services';
import type { IconName } from '@/shared/components';
import { useAnnouncement, useSession } from '@/shared/hooks';

interface ConnectionWarning {
  icon: IconName;
  message: string;
}

const WARNINGS: Partial<Record<ConnectionStatus, ConnectionWarning>> = {
  offline: {
    icon: 'cloud-offline-outline',
    message: 'Offline — messages will send when\u00a0connected',
  },
  unreachable: { icon: 'sync-outline', message: "Can't reach Sotto — messages will wait" },
};

export function useConnectionWarning(): ConnectionWarning | undefined {
  const warning = WARNINGS[useStore(useSession().connectionStatus)];
  useAnnouncement(warning?.message);
  return warning;
}
