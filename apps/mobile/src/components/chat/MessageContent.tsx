import type { Message } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { LinkCard } from '../LinkCard';
import { MessageAttachment } from './MessageAttachment';
import { SharedItemCard } from './SharedItemCard';

type Props = { message: Message; isOwn: boolean; onLongPress(): void };

/** The attachment or the shared card of a message whose kind is not text. */
export function MessageContent({
  message: { kind, media, refId, reference },
  isOwn,
  onLongPress,
}: Props): ReactElement {
  if (media) return <MessageAttachment media={media} onLongPress={onLongPress} />;
  if (reference?.state === 'restricted')
    return <LinkCard title={kind === 'sharedPost' ? 'Private post' : 'Private project'} />;
  if (!refId || reference?.state === 'deleted') return <LinkCard title="No longer available" />;

  const preview = reference?.state === 'available' ? reference : undefined;
  return <SharedItemCard kind={kind} refId={refId} preview={preview} isOwn={isOwn} onLongPress={onLongPress} />;
}
