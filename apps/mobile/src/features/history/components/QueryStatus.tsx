import type { ReactNode } from 'react';

import { StatusPanel } from '@/shared/components';

import { Skeleton } from './Skeleton';

interface QueryStatusProps {
  status: 'loading' | 'failed';
  /** The shape of the content, shown while it loads. */
  placeholder: ReactNode;
  onRetry: () => void;
}

export function QueryStatus({ status, placeholder, onRetry }: QueryStatusProps) {
  if (status === 'loading') return <Skeleton>{placeholder}</Skeleton>;

  return (
    <StatusPanel
      title="That didn't load"
      description="Sotto couldn't read your messages just now."
      onRetry={onRetry}
    />
  );
}
