import type { ComponentProps } from 'react';

import { useIconScale } from '../hooks/useIconScale';
import { Icon } from './Icon';

/** An icon beside text. `size` applies at the default text size, and scales with it. */
export function InlineIcon({ size, ...iconProps }: Required<ComponentProps<typeof Icon>>) {
  const iconScale = useIconScale();
  return <Icon {...iconProps} size={size * iconScale} />;
}
