import { ACCOUNT_DELETION_EFFECTS } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { DeletionEffectList } from '../../components/safety/DeletionEffectList';
import { ExportDataItem } from '../../components/settings/ExportDataItem';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useAccount } from '../../hooks/useAccount';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { spacing } from '../../theme';

export function DeleteAccountScreen(): ReactElement {
  const account = useAccount().data;
  const deleteAccount = useDeleteAccount();
  const openLegalPage = useOpenLegalPage();

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      onConfirm: () => deleteAccount.mutate(),
    });
  }

  return (
    <StackScreenLayout
      title="Delete account"
      actions={
        <IconButton
          icon="help-circle-outline"
          label="About account deletion"
          onPress={() => openLegalPage('/delete-account')}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AppText>
          This deletes the account of <AppText weight="semibold">{account?.email}</AppText> for good. Your profile link
          and printed QR codes will stop working, and someone else can take your username.
        </AppText>
        <DeletionEffectList
          title="What is deleted"
          effects={ACCOUNT_DELETION_EFFECTS.deleted}
          icon="close-circle-outline"
          iconColor="error"
        />
        <DeletionEffectList
          title="What stays"
          effects={ACCOUNT_DELETION_EFFECTS.kept}
          icon="archive-outline"
          iconColor="link"
        />
        <Panel>
          <ExportDataItem />
        </Panel>
        <ActionButton
          label="Delete my account"
          variant="destructive"
          isBusy={deleteAccount.isPending}
          onPress={confirmDeletion}
        />
      </ScrollView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg } });
