import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, spacing } from '../theme';

export function Divider(): ReactElement {
  return <View style={useStyles(buildStyles).line} />;
}

const buildStyles = defineStyles(({ colors }) => ({
  line: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.border },
}));
