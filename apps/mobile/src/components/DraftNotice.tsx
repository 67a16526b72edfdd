import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { confirmDestructiveAction } from '../lib/dialogs';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

type Props = { onDiscard(): void };

export function DraftNotice({ onDiscard }: Props): ReactElement {
  function confirmDiscard(): void {
    confirmDestructiveAction({
      title: 'Discard this draft?',
      message: 'Your unsaved changes will be lost.',
      confirmLabel: 'Discard',
      onConfirm: onDiscard,
    });
  }

  return (
    <View style={styles.row}>
      <AppText size="small" color="secondaryText">
        Draft saved on this phone
      </AppText>
      <ActionButton label="Discard" accessibilityLabel="Discard draft" variant="text" onPress={confirmDiscard} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
