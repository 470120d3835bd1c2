import { HistoryRow } from '@/features/history';
import type { MediaMessage } from '@/services';
import { formatByteSize } from '@/shared/utils';

import { useItemPressProps } from '../hooks/useItemPressProps';
import type { ItemSelection } from '../hooks/useItemSelection';
import { SelectionMark } from './SelectionMark';

interface FileRowProps {
  message: MediaMessage;
  selection: ItemSelection;
}

export function FileRow({ message, selection }: FileRowProps) {
  const pressProps = useItemPressProps(message, selection);

  return (
    <HistoryRow
      {...pressProps}
      message={message}
      title={formatByteSize(message.attachment.sizeBytes)}
      maxLineCount={1}
      leading={selection.isActive && <SelectionMark isSelected={selection.isSelected(message)} />}
    />
  );
}
