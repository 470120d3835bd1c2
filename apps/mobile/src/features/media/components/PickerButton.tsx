import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';

import { IconButton, PermissionDialog } from '@/shared/components';
import { useTheme } from '@/theme';

import type { useMediaPicker } from '../hooks/useMediaPicker';
import { styles } from './styles/PickerButton.styles';

interface PickerButtonProps extends ComponentProps<typeof IconButton> {
  picker: ReturnType<typeof useMediaPicker>;
}

export function PickerButton({ picker, ...buttonProps }: PickerButtonProps) {
  const { colors } = useTheme();

  return (
    <>
      {picker.isPicking ? (
        <ActivityIndicator aria-label="Adding" color={colors.textMuted} style={styles.spinner} />
      ) : (
        <IconButton color="textMuted" {...buttonProps} />
      )}
      <PermissionDialog
        permission={picker.deniedPermission}
        onClose={picker.clearDeniedPermission}
      />
    </>
  );
}
