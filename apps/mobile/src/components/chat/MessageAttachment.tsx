import { buildMediaPath, type Media } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useRemoteFile } from '../../hooks/useRemoteFile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { PressableArea } from '../PressableArea';
import { ProgressBar } from '../ProgressBar';
import { AttachmentPreview } from './AttachmentPreview';

type Props = { media: Media; onLongPress(): void };

function DocumentAttachment({ media, onLongPress }: Props): ReactElement {
  const fileName = media.name ?? 'Document';
  const { openFile, progress } = useRemoteFile({ path: buildMediaPath(media.key), fileName });

  return (
    <>
      <PressableArea aria-label={`Open ${fileName}`} onPress={openFile} onLongPress={onLongPress}>
        <AttachmentPreview attachment={media} />
      </PressableArea>
      {progress !== null && <ProgressBar label="Downloading" progress={progress} />}
    </>
  );
}

export function MessageAttachment({ media, onLongPress }: Props): ReactElement {
  const navigation = useStackNavigation();
  const isVideo = media.kind === 'video';

  function openViewer(): void {
    if (isVideo) navigation.navigate('VideoPlayer', { mediaKey: media.key });
    else navigation.navigate('PhotoViewer', { photoKeys: [media.key], initialIndex: 0 });
  }

  if (media.kind === 'file') return <DocumentAttachment media={media} onLongPress={onLongPress} />;
  return (
    <PressableArea aria-label={isVideo ? 'Play video' : 'Open photo'} onPress={openViewer} onLongPress={onLongPress}>
      <AttachmentPreview attachment={media} />
    </PressableArea>
  );
}
