import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SignOutItem } from '../../components/settings/SignOutItem';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useAppearance } from '../../state/AppearanceContext';
import { spacing } from '../../theme';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppSettingsScreen(): ReactElement {
  const { preference, savePreference } = useAppearance();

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
        <Panel title="Account">
          <SignOutItem />
        </Panel>
        <AppText size="caption" color="secondaryText" isCentered>
          Tiebeam {Constants.expoConfig?.version}
        </AppText>
      </ScrollView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl, padding: spacing.lg } });
