import { tokenize } from 'linkifyjs';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/AppText';
import { useDevice } from '@/device/DeviceContext';
import { notifyError } from '@/utils/toast';

const openableUrlPattern = /^(https?:\/\/|mailto:)/i;

type MessageTextProps = { body: string; isOwn: boolean; onLongPress: () => void };

/** The text of a message, with its web and email addresses as links. */
export function MessageText({ body, isOwn, onLongPress }: MessageTextProps) {
  const { links } = useDevice();

  function openLink(url: string) {
    links.openUrl(url).catch(() => notifyError("We couldn't open that link."));
  }

  return (
    <AppText color={isOwn ? 'onFill' : 'text'}>
      {tokenize(body).map((token, index) => {
        const url = token.isLink ? token.toHref('https') : '';
        if (!openableUrlPattern.test(url)) return token.toString();
        return (
          <Text
            key={index}
            role="link"
            style={styles.link}
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
          >
            {token.toString()}
          </Text>
        );
      })}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
