import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionItem } from '../../components/ActionItem';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ExportDataItem } from '../../components/settings/ExportDataItem';
import { SignOutItem } from '../../components/settings/SignOutItem';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { useAppearance } from '../../state/AppearanceContext';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppSettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { preference, savePreference } = useAppearance();
  const openLegalPage = useOpenLegalPage();

  return (
    <StackScreenLayout title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          <SectionTitle title="Appearance" />
          <SegmentedControl
            label="Appearance"
            options={APPEARANCE_OPTIONS}
            value={preference}
            onChange={savePreference}
          />
        </View>
        <Panel title="Preferences">
          <ActionItem
            icon="notifications-outline"
            label="Notifications"
            hasChevron
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ActionItem
            icon="ban-outline"
            label="Blocked"
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Panel>
        <Panel title="Account">
          <ExportDataItem />
          <SignOutItem />
          <ActionItem
            icon="trash-outline"
            label="Delete account"
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Panel>
        <Panel title="About">
          <ActionItem icon="document-text-outline" label="Terms" hasChevron onPress={() => openLegalPage('/terms')} />
          <ActionItem
            icon="shield-checkmark-outline"
            label="Privacy policy"
            hasChevron
            onPress={() => openLegalPage('/privacy')}
          />
        </Panel>
        <AppText size="caption" color="secondaryText" isCentered>
          Tiebeam {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, padding: spacing.lg } });
