import { getCardColors, type CardContent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, radius, shadows, spacing } from '../../theme';
import type { DraftPhoto } from '../../types/photos';
import { DraftPhotoImage } from '../photos/DraftPhotoImage';
import { BlueprintTemplate } from './BlueprintTemplate';
import { SteelTemplate } from './SteelTemplate';
import { StudioTemplate } from './StudioTemplate';
import { TitleBlockTemplate } from './TitleBlockTemplate';

const TEMPLATE_COMPONENTS = { 1: TitleBlockTemplate, 2: BlueprintTemplate, 3: SteelTemplate, 4: StudioTemplate };
const ASPECT_RATIO = 3.5 / 2;
const MAX_WIDTH = 400;
const LOGO_SIZE = 44;

/** `draftLogo` previews a logo that is not saved yet. */
type Props = { card: CardContent; draftLogo?: DraftPhoto };

export function BusinessCard({ card, draftLogo }: Props): ReactElement {
  const width = Math.min(useWindowDimensions().width - 2 * spacing.lg, MAX_WIDTH);
  const colors = getCardColors(card.template, card.accentHex);
  const logoPhoto = card.logoKey ? { key: card.logoKey } : draftLogo;
  const Template = TEMPLATE_COMPONENTS[card.template];

  return (
    <View
      role="group"
      aria-label="Business card"
      style={[styles.card, { width, minHeight: width / ASPECT_RATIO, backgroundColor: colors.background }]}
    >
      <Template
        card={card}
        colors={colors}
        logo={logoPhoto && <DraftPhotoImage photo={logoPhoto} size={LOGO_SIZE} contentFit="contain" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    borderRadius: radius.md,
    boxShadow: `0 0 0 1px ${palette.translucentWhite}, ${shadows.card}`,
    overflow: 'hidden',
  },
});
