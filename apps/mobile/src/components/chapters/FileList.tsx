import type { Chapter } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useChapterFiles, usePickChapterFile } from '../../hooks/useChapterFiles';
import { spacing } from '../../theme';
import { EmptyListView } from '../EmptyListView';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../FloatingButton';
import { PagedList } from '../PagedList';
import { FileCard } from './FileCard';
import { UploadList } from './UploadList';

type Props = { chapter: Chapter };

export function FileList({ chapter }: Props): ReactElement {
  const filesQuery = useChapterFiles(chapter.id);
  const pickFile = usePickChapterFile();
  const isAdmin = chapter.role === 'admin';

  function openPicker(): void {
    // The system rejects a second picker, which a double tap would request.
    if (!pickFile.isPending) pickFile.mutate({ chapterId: chapter.id });
  }

  return (
    <>
      <UploadList chapterId={chapter.id} />
      <PagedList
        query={filesQuery}
        keyExtractor={(file) => file.id}
        renderItem={({ item }) => <FileCard file={item} canManage={isAdmin} />}
        emptyView={
          <EmptyListView
            icon="folder-open-outline"
            title="No files yet"
            message={
              isAdmin
                ? 'Upload drawings, models and specifications. Members always see the newest revision first.'
                : 'Drawings and documents that admins upload appear here.'
            }
          />
        }
        contentContainerStyle={styles.listContent}
      />
      {isAdmin && <FloatingButton icon="add" label="Upload file" onPress={openPicker} />}
    </>
  );
}

const styles = StyleSheet.create({ listContent: { paddingTop: spacing.lg, ...FLOATING_BUTTON_INSET } });
