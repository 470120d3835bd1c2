import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

/** Defers every kind of back navigation until the user confirms it, while `isRequired` is true. */
export function useLeaveConfirmation(isRequired: boolean) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isRequired, ({ data }) => setPendingAction(data.action));

  return {
    isPending: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelLeave: () => setPendingAction(null),
  };
}
