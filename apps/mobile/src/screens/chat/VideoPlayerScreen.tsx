import { buildMediaPath } from '@tiebeam/contracts';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyListView } from '../../components/EmptyListView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useAdapters } from '../../state/AdaptersContext';
import { useOverlay } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { palette } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function VideoPlayerScreen({ route }: ScreenProps<'VideoPlayer'>): ReactElement {
  const { serverUrl } = useAdapters();
  const { authHeaders } = useSession();
  const { showError } = useOverlay();
  const source = { uri: serverUrl + buildMediaPath(route.params.mediaKey), headers: authHeaders };
  const player = useVideoPlayer(source, (createdPlayer) => createdPlayer.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  function reloadVideo(): void {
    player
      .replaceAsync(source)
      .then(() => player.play())
      .catch(showError);
  }

  return (
    <StackScreenLayout title="Video">
      {status === 'error' ? (
        <EmptyListView
          icon="videocam-off-outline"
          title="This video could not be played"
          message="Check your signal, then try again."
          action={{ label: 'Try again', onPress: reloadVideo }}
        />
      ) : (
        <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%', backgroundColor: palette.black } });
