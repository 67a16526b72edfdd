import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { LinkedText } from '../LinkedText';

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Message options' }];

type Props = { body: string; isOwn: boolean; onLongPress?(): void; style: StyleProp<TextStyle> };

export function MessageText({ body, isOwn, onLongPress, style }: Props): ReactElement {
  return (
    <LinkedText
      text={body}
      color={isOwn ? 'onPrimary' : 'text'}
      linkColor={isOwn ? 'onPrimary' : 'link'}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onLongPress}
      onLinkLongPress={onLongPress}
      style={style}
    />
  );
}
