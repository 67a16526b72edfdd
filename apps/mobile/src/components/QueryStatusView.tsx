import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../hooks/useStyles';
import { getErrorMessage, isAccessError, OFFLINE_MESSAGE } from '../lib/errors';
import { spacing } from '../theme';
import { EmptyListView } from './EmptyListView';

type Props = { query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch(): unknown } };

/** The loading, offline or error state of a query for which `getVisibleData` returns undefined. */
export function QueryStatusView({ query }: Props): ReactElement {
  const colors = useColors();

  if (isAccessError(query.error)) return <EmptyListView icon="eye-off-outline" title={getErrorMessage(query.error)} />;
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyListView
        icon="cloud-offline-outline"
        title={OFFLINE_MESSAGE}
        message="This will load when you have a signal again."
      />
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    return (
      <EmptyListView
        icon="alert-circle-outline"
        title={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: query.refetch }}
      />
    );
  }
  return <ActivityIndicator aria-label="Loading" color={colors.link} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
