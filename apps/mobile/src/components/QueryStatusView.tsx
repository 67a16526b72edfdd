import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorMessage, isAccessError, OFFLINE_MESSAGE } from '../lib/errors';
import { spacing } from '../theme';
import { EmptyListView } from './EmptyListView';
import { Spinner } from './Spinner';

type Props = { query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch(): unknown } };

/** The loading, offline or error state of a query for which `getVisibleData` returns undefined. */
export function QueryStatusView({ query }: Props): ReactElement {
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
  return <Spinner aria-label="Loading" style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
