import { useState } from 'react';

import type { MediaPermission } from '@/services';

import { useAppService } from '../hooks/useAppService';
import { useToast } from '../hooks/useToast';
import { ConfirmationDialog } from './ConfirmationDialog';

const PERMISSION_TEXTS = {
  camera: {
    title: 'Allow the camera',
    message:
      "Sotto needs the camera to take the photos and videos you send. Turn it on in this phone's settings.",
  },
  microphone: {
    title: 'Allow the microphone',
    message:
      "Sotto needs the microphone for voice notes and for the sound in videos. Turn it on in this phone's settings.",
  },
  photoLibrary: {
    title: 'Allow access to photos',
    message:
      "Sotto reads only the photos and videos you choose, and never adds any. Turn access on in this phone's settings.",
  },
};

interface PermissionDialogProps {
  /** The denied permission. The dialog is hidden while it is null. */
  permission: MediaPermission | null;
  onClose: () => void;
}

export function PermissionDialog({ permission, onClose }: PermissionDialogProps) {
  const appService = useAppService();
  const { showErrorToast } = useToast();
  // Keeps the text during the fade-out, when `permission` is already null.
  const [displayedPermission, setDisplayedPermission] = useState(permission);
  if (permission && permission !== displayedPermission) setDisplayedPermission(permission);

  function openSettings() {
    onClose();
    appService.openSystemSettings().catch(() => {
      showErrorToast("Settings didn't open. Find Sotto in this phone's Settings app.");
    });
  }

  if (!displayedPermission) return null;

  return (
    <ConfirmationDialog
      {...PERMISSION_TEXTS[displayedPermission]}
      isVisible={permission !== null}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={openSettings}
      onCancel={onClose}
    />
  );
}
