import { View } from 'react-native';

import { countCharacters, MAX_TEXT_LENGTH } from '@/services';
import { SendButton, TextField } from '@/shared/components';
import { useStyles } from '@/shared/hooks';

import { buildStyles } from './styles/Preview.styles';

interface CaptionBarProps {
  caption: string;
  isEditable: boolean;
  canSend: boolean;
  onChange: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar({ caption, isEditable, canSend, onChange, onSend }: CaptionBarProps) {
  const styles = useStyles(buildStyles);
  const characterCount = countCharacters(caption.trim());
  const isTooLong = characterCount > MAX_TEXT_LENGTH;
  const lengthError = `This caption has ${characterCount.toLocaleString()} characters, and the limit is ${MAX_TEXT_LENGTH.toLocaleString()}.`;

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <TextField
          label="Caption"
          isLabelHidden
          placeholder="Add a caption"
          multiline
          autoCapitalize="sentences"
          autoCorrect
          spellCheck
          editable={isEditable}
          value={caption}
          onChangeText={onChange}
          errorMessage={isTooLong ? lengthError : undefined}
          inputStyle={styles.captionInput}
        />
      </View>
      <SendButton disabled={!canSend || isTooLong} onPress={onSend} />
    </View>
  );
}
