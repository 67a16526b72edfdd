import type { Person } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { MessageButton } from '../chat/MessageButton';
import { FollowButton } from './FollowButton';

type Props = { person: Person };

export function ConnectButtons({ person }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <FollowButton person={person} style={styles.button} />
      <MessageButton userId={person.userId} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: 130 },
});
