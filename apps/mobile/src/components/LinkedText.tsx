import type { ComponentProps, ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { splitTextByLinks } from '../lib/textLinks';
import { useOverlay } from '../state/OverlayContext';
import type { ColorName } from '../theme';
import { AppText } from './AppText';

type Props = ComponentProps<typeof AppText> & { text: string; linkColor?: ColorName; onLinkLongPress?(): void };

/** A user's text in which web addresses can be tapped. */
export function LinkedText({ text, linkColor = 'link', onLinkLongPress, ...textProps }: Props): ReactElement {
  const { showToast } = useOverlay();

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast('That link could not be opened.'));
  }

  return (
    <AppText {...textProps}>
      {splitTextByLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <AppText
            key={index}
            role="link"
            color={linkColor}
            onPress={() => openLink(url)}
            onLongPress={onLinkLongPress}
            style={styles.link}
          >
            {segmentText}
          </AppText>
        ) : (
          segmentText
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
