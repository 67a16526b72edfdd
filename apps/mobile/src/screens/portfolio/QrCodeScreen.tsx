import { formatDisplayUrl } from '@tiebeam/contracts';
import * as Clipboard from 'expo-clipboard';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BusinessCard } from '../../components/card/BusinessCard';
import { ScanCodeButton } from '../../components/people/ScanCodeButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useOwnProfile } from '../../hooks/useAccount';
import { useStyles } from '../../hooks/useStyles';
import { useSaveViewImage, useShareViewImage } from '../../hooks/useViewImage';
import { useOverlay } from '../../state/OverlayContext';
import { defineStyles, palette, radius, shadows, spacing } from '../../theme';

const CODE_OPTIONS = [
  { value: 'link', label: 'Profile link' },
  { value: 'contact', label: 'Contact (no signal)' },
] as const;

export function QrCodeScreen(): ReactElement {
  const styles = useStyles(buildStyles);
  const { showToast, showError } = useOverlay();
  const { publicUrl, qrVcard, card, isPublic } = useOwnProfile();
  const [codeKind, setCodeKind] = useState<'link' | 'contact'>('link');
  const imageRef = useRef<View>(null);
  const shareImage = useShareViewImage(imageRef);
  const saveImage = useSaveViewImage(imageRef);

  function copyLink(): void {
    Clipboard.setStringAsync(publicUrl).then(() => showToast('Link copied'), showError);
  }

  return (
    <StackScreenLayout title="My QR code" actions={<ScanCodeButton />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.controls}>
          <SegmentedControl label="Code" options={CODE_OPTIONS} value={codeKind} onChange={setCodeKind} />
          {codeKind === 'link' && !isPublic && (
            <AppText size="small" color="secondaryText" isCentered>
              Your profile is private, so visitors see only your name and photo.
            </AppText>
          )}
        </View>
        {/* Android can capture only a view that is not collapsed into its parent. */}
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <View
            accessible
            role="img"
            aria-label={codeKind === 'link' ? 'QR code of your profile link' : 'QR code of your contact details'}
            style={styles.code}
          >
            <QRCode
              value={codeKind === 'link' ? publicUrl : qrVcard}
              size={260}
              quietZone={32}
              ecl={codeKind === 'link' ? 'M' : 'L'}
              color={palette.ink}
              backgroundColor={palette.white}
            />
          </View>
          <AppText size="small" color="secondaryText" isCentered>
            {formatDisplayUrl(publicUrl)}
          </AppText>
          <BusinessCard card={card} />
        </View>
        <View style={[styles.controls, styles.actions]}>
          <ActionButton
            label="Share"
            icon="share-outline"
            isBusy={shareImage.isPending}
            onPress={shareImage.mutate}
            style={styles.action}
          />
          <ActionButton
            label="Save image"
            icon="download-outline"
            variant="outlined"
            isBusy={saveImage.isPending}
            onPress={saveImage.mutate}
            style={styles.action}
          />
          <ActionButton label="Copy link" icon="copy-outline" variant="text" onPress={copyLink} style={styles.action} />
        </View>
      </ScrollView>
    </StackScreenLayout>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  content: { paddingVertical: spacing.lg },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg },
  image: { alignItems: 'center', gap: spacing.md, padding: spacing.lg, backgroundColor: colors.background },
  code: { borderRadius: radius.xl, backgroundColor: palette.white, boxShadow: shadows.card, overflow: 'hidden' },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: 130 },
}));
