import type { ReactElement } from 'react';
import { Linking, StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { splitTextByLinks } from '../../lib/chat/textLinks';
import { useOverlay } from '../../state/OverlayContext';
import { AppText } from '../AppText';

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Message options' }];

type Props = { body: string; isOwn: boolean; onLongPress?(): void; style: StyleProp<TextStyle> };

export function MessageText({ body, isOwn, onLongPress, style }: Props): ReactElement {
  const { showToast } = useOverlay();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast('That link could not be opened.'));
  }

  return (
    <AppText
      color={isOwn ? 'onPrimary' : 'text'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      style={style}
    >
      {splitTextByLinks(body).map(({ text, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            color={isOwn ? 'onPrimary' : 'link'}
            onPress={() => openLink(url)}
            onLongPress={onLongPress}
            style={styles.link}
          >
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
