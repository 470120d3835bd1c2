import { Keyboard, type AccessibilityProps } from 'react-native';

import type { Message } from '@/services';
import { triggerImpactHaptic } from '@/shared/utils';

import { ACTION_LABELS, canRespondTo, listAvailableActions } from '../utils/availableActions';
import { useActionRunner } from './useActionRunner';
import { useInteractionState } from './useInteractionState';
import { useIsReadOnly } from './useIsReadOnly';

/** Opens the menu, which starts with the reaction bar. */
const REACT_ACTION = { name: 'react', label: 'React' };

/** The actions of a bubble in the list, for its gestures and for screen readers. */
export function useBubbleActions(message: Message) {
  const { overlay } = useInteractionState();
  const isReadOnly = useIsReadOnly();
  const runAction = useActionRunner(message);
  const canRespond = canRespondTo(message, isReadOnly);
  const actions = listAvailableActions(message, isReadOnly).map((name) => ({
    name,
    label: ACTION_LABELS[name],
  }));

  function showMessageMenu(bubbleTop = 0) {
    triggerImpactHaptic();
    Keyboard.dismiss();
    overlay.set({ type: 'menu', messageId: message.id, bubbleTop });
  }

  const accessibilityProps: AccessibilityProps = {
    accessibilityActions: canRespond ? [REACT_ACTION, ...actions] : actions,
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = actions.find(({ name }) => name === nativeEvent.actionName);
      if (action) runAction(action.name);
      else showMessageMenu();
    },
  };

  return { canRespond, accessibilityProps, showMessageMenu, startReply: () => runAction('reply') };
}
