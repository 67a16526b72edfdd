import { formatMessagePreview, type MessageKind, type MessageReference } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { BUBBLE_CONTENT_WIDTH } from '../../lib/chat/bubbleLayout';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { LinkCard } from '../LinkCard';
import { PressableArea } from '../PressableArea';
import { ProjectCover } from '../projects/ProjectCover';

type Props = {
  kind: MessageKind;
  refId: string;
  /** Undefined until the server has resolved the reference. */
  preview?: Extract<MessageReference, { state: 'available' }>;
  isOwn: boolean;
  onLongPress(): void;
};

/** A link to a shared post or project. */
export function SharedItemCard({ kind, refId, preview, isOwn, onLongPress }: Props): ReactElement {
  const navigation = useStackNavigation();
  const subtitle = preview?.subtitle;

  function openItem(): void {
    if (kind === 'sharedPost') navigation.navigate('Post', { postId: refId });
    else navigation.navigate('Project', { projectId: refId });
  }

  if (!preview?.photoKey) {
    const title = preview?.title ?? formatMessagePreview({ kind, body: null, deletedAt: null });
    return <LinkCard title={title} subtitle={subtitle} onPress={openItem} onLongPress={onLongPress} />;
  }
  return (
    <PressableArea aria-label={preview.title} accessibilityHint={subtitle} onPress={openItem} onLongPress={onLongPress}>
      <ProjectCover photoKey={preview.photoKey} width={BUBBLE_CONTENT_WIDTH} />
      <View style={styles.caption}>
        <AppText weight="semibold" color={isOwn ? 'onPrimary' : 'text'} numberOfLines={2}>
          {preview.title}
        </AppText>
        {subtitle ? (
          <AppText size="small" color={isOwn ? 'onPrimary' : 'secondaryText'} numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({ caption: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm } });
