import type { ImagePickerAsset } from 'expo-image-picker';
import { prepareAttachment, type PickedAttachment } from '../lib/chat/attachments';
import { pickDocument } from '../lib/documentPicker';
import { pickPhotos, pickPhotosAndVideos, recordVideo } from '../lib/mediaPicker';
import { useAdapters } from '../state/AdaptersContext';
import { useChatClient } from '../state/ChatContext';
import { useOverlay, type MenuItem } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { useMediaPicker } from './useMediaPicker';

const MAX_SELECTION_COUNT = 30;

/** Each picked file becomes one message in the outbox. */
export function useAttachmentPicker(conversationId: string): { menuItems: MenuItem[]; isImporting: boolean } {
  const { fileStorage } = useAdapters();
  const { userId } = useSession();
  const { messageDrafts } = useChatClient();
  const { showError } = useOverlay();

  async function sendAttachment({ uri, ...fields }: PickedAttachment): Promise<void> {
    const storedName = await fileStorage.importFile(userId, uri);
    await messageDrafts.sendAttachment(conversationId, { ...fields, storedName });
  }

  async function sendAssets(assets: ImagePickerAsset[]): Promise<void> {
    for (const asset of assets) await prepareAttachment(fileStorage, asset).then(sendAttachment).catch(showError);
  }

  async function sendDocument(): Promise<void> {
    const document = await pickDocument(fileStorage);
    if (document) await sendAttachment({ ...document, kind: 'file', width: null, height: null, durationSeconds: null });
  }

  const { startPick, isImporting } = useMediaPicker(`chat:${conversationId}`, sendAssets);

  return {
    isImporting,
    menuItems: [
      {
        label: 'Take photo',
        icon: 'camera-outline',
        onPress: () => startPick('camera', (source) => pickPhotos(source, 1)),
      },
      { label: 'Record video', icon: 'videocam-outline', onPress: () => startPick('camera', recordVideo) },
      {
        label: 'Choose from library',
        icon: 'images-outline',
        onPress: () => startPick('library', () => pickPhotosAndVideos(MAX_SELECTION_COUNT)),
      },
      { label: 'Send a document', icon: 'document-outline', onPress: () => void sendDocument().catch(showError) },
    ],
  };
}
