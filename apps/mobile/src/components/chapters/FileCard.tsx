import { useRecyclingState } from '@shopify/flash-list';
import { formatCount, type ChapterFile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { PressableArea } from '../PressableArea';
import { cardStyles } from './cardStyles';
import { FileActions } from './FileActions';
import { RevisionRow } from './RevisionRow';

type Props = { file: ChapterFile; canManage: boolean };

/** The newest revision of a file, with the superseded ones collapsed under it. */
export function FileCard({ file, canManage }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [file.id]);
  const { previousRevisions } = file;

  return (
    <Panel style={cardStyles.card}>
      <RevisionRow
        file={file}
        newestRevision={file.revision}
        renderActions={(shareFile) => <FileActions file={file} canManage={canManage} onShare={shareFile} />}
      />
      {previousRevisions.length > 0 && (
        <PressableArea
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[cardStyles.row, cardStyles.content, styles.toggle]}
        >
          <AppText size="small" weight="medium" color="link" style={cardStyles.fill}>
            {formatCount(previousRevisions.length, 'superseded revision')}
          </AppText>
          <AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="link" />
        </PressableArea>
      )}
      {isExpanded &&
        previousRevisions.map((revision) => (
          <RevisionRow key={revision.id} file={revision} newestRevision={file.revision} />
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ toggle: { minHeight: TOUCH_TARGET_SIZE } });
