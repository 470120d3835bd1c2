import { View } from 'react-native';

import type { Message } from '@/services';
import { Button, HeadingBlock } from '@/shared/components';
import { usePeerName } from '@/shared/hooks';

import { useIsReadOnly } from '../hooks/useIsReadOnly';
import { useMessageMutations } from '../hooks/useMessageMutations';
import { canRespondTo } from '../utils/availableActions';
import { styles } from './styles/DeleteOptions.styles';

export function DeleteOptions({ message, onClose }: { message: Message; onClose: () => void }) {
  const { midSentencePeerName } = usePeerName();
  const { deleteForMe, deleteForBoth } = useMessageMutations(message);
  const isReadOnly = useIsReadOnly();
  const canDeleteForBoth = message.isOutgoing && canRespondTo(message, isReadOnly);
  const description = canDeleteForBoth
    ? `If you delete it for both, ${midSentencePeerName} sees that a message was deleted. There is no undo.`
    : 'It is erased from this phone only.\nThere is no undo.';

  function confirmDeletion(deleteMessage: () => void) {
    onClose();
    deleteMessage();
  }

  return (
    <View style={styles.options}>
      <HeadingBlock
        size="small"
        title="Delete this message?"
        description={description}
        style={styles.heading}
      />
      {canDeleteForBoth && (
        <Button
          label="Delete for both"
          variant="danger"
          onPress={() => confirmDeletion(deleteForBoth)}
        />
      )}
      <Button
        label="Delete for me"
        variant={canDeleteForBoth ? 'neutral' : 'danger'}
        onPress={() => confirmDeletion(deleteForMe)}
      />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </View>
  );
}
