import { Linking, Text } from 'react-native';

import { AppText } from '@/shared/components';
import { useToast } from '@/shared/hooks';

import { splitByLinks } from '../utils/textSegments';
import { styles } from './styles/LinkedText.styles';

/** Inline text whose links open in the browser. The app itself never requests a link. */
export function LinkedText({ text }: { text: string }) {
  const { showErrorToast } = useToast();

  function openLink(url: string) {
    Linking.openURL(url).catch(() => showErrorToast("This phone couldn't open that link."));
  }

  return (
    <Text>
      {splitByLinks(text).map((segment, index) =>
        segment.isLink ? (
          <AppText
            key={index}
            role="link"
            color="primary"
            style={styles.link}
            onPress={() => openLink(segment.text)}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}
