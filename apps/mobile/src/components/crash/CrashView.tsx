import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../theme';
import { EmptyListView } from '../EmptyListView';

type Props = { onRetry(): void };

export function CrashView({ onRetry }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <StatusBar style="auto" />
      <EmptyListView
        icon="construct-outline"
        title="Something went wrong"
        message="Your drafts and unsent messages are still on this phone."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
