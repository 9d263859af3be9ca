import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/AppText';

import { useOpenLink } from '../hooks/useOpenLink';
import { splitLinks } from '../messageLinks';

type MessageTextProps = { body: string; isOwn: boolean; onLongPress: () => void };

/** The text of a message, with its web and email addresses as links. */
export function MessageText({ body, isOwn, onLongPress }: MessageTextProps) {
  const openLink = useOpenLink();

  return (
    <AppText color={isOwn ? 'onFill' : 'text'}>
      {splitLinks(body).map(({ text, url }, index) => {
        if (!url) return text;
        return (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
          >
            {text}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
