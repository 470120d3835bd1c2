import { Text } from 'react-native';

import { findMatchRanges } from '@/services';
import { AppText } from '@/shared/components';
import { useStyles } from '@/shared/hooks';
import { findTextDirection } from '@/shared/utils';

import { buildSnippet } from '../utils/buildSnippet';
import { buildStyles } from './styles/HistoryRow.styles';

interface MessageSnippetProps {
  text: string;
  /** Its matches are highlighted. */
  query: string;
  maxLineCount: number;
}

export function MessageSnippet({ text, query, maxLineCount }: MessageSnippetProps) {
  const styles = useStyles(buildStyles);
  const segments = buildSnippet(text, findMatchRanges(text, query));

  return (
    <AppText numberOfLines={maxLineCount} style={styles[findTextDirection(text) ?? 'ltr']}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="match" style={styles.match}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
