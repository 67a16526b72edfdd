import { buildMediaPath } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius } from '../../theme';
import { MediaImage } from '../MediaImage';

const MAX_THUMBNAIL_WIDTH = 100;

type Props = { photoKey: string; width: number };

export function ProjectCover({ photoKey, width }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const borderRadius = width > MAX_THUMBNAIL_WIDTH ? radius.md : radius.sm;
  return (
    <MediaImage path={buildMediaPath(photoKey)} displayWidth={width} style={[styles.cover, { width, borderRadius }]} />
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  cover: { aspectRatio: 10 / 7, backgroundColor: colors.mutedSurface },
}));
