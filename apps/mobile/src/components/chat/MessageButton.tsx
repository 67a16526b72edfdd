import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

type Props = { userId: string; style?: StyleProp<ViewStyle> };

/** An outlined "Message" button that opens the direct conversation with the user. */
export function MessageButton(_props: Props): ReactElement | null {
  return null; // STUB(chat-app)
}
