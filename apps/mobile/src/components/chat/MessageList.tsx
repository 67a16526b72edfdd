import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@tiebeam/contracts';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useStyles } from '../../hooks/useStyles';
import type { MessageListRow } from '../../lib/chat/messageListRows';
import { defineStyles, radius, shadows, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';
import { MessageRow } from './MessageRow';

// As a fraction of the list's height.
const BOTTOM_THRESHOLD = 0.2;
const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: BOTTOM_THRESHOLD };

type Props = { rows: MessageListRow[]; query: PagedQuery<Message>; canReply: boolean };

function isNearBottom({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + BOTTOM_THRESHOLD);
}

export function MessageList({ rows, query, canReply }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const listRef = useRef<FlashListRef<MessageListRow>>(null);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const isOnline = useIsOnline();
  const lastRow = rows.at(-1);
  const lastQueuedKey = lastRow && 'entry' in lastRow ? lastRow.key : null;

  // The user's own new message scrolls into view from any position.
  useEffect(() => {
    if (lastQueuedKey) listRef.current?.scrollToEnd();
  }, [lastQueuedKey]);

  // The keyboard and the reply bar shrink the list, which would hide its last rows.
  function keepBottomInView(): void {
    if (isAtBottom) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  async function loadOlderPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // By default, fetchNextPage cancels a catch-up that is in flight.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderOlderPageStatus(): ReactElement {
    if (!isOnline) {
      return (
        <AppText size="caption" color="secondaryText" isCentered>
          Earlier messages need a signal.
        </AppText>
      );
    }
    if (query.isFetching) return <Spinner aria-label="Loading earlier messages" />;
    return <ActionButton label="Show earlier messages" variant="text" onPress={() => void loadOlderPage()} />;
  }

  return (
    <View onLayout={keepBottomInView} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => ('entry' in row ? row.entry.kind : row.message.kind)}
        renderItem={({ item: { key, ...rowProps } }) => <MessageRow {...rowProps} canReply={canReply} />}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={() => void loadOlderPage()}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsAtBottom(isNearBottom(nativeEvent))}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          query.hasNextPage ? <View style={styles.olderPageStatus}>{renderOlderPageStatus()}</View> : null
        }
        contentContainerStyle={styles.content}
      />
      {!isAtBottom && (
        <View style={styles.latestButton}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            color="link"
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  container: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  olderPageStatus: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  latestButton: {
    position: 'absolute',
    bottom: spacing.md,
    right: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
