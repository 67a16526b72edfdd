import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Path, Rect, Svg } from 'react-native-svg';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, palette, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { GridPattern } from '../GridPattern';
import { LegalNotice } from './LegalNotice';

// Keeps the submit button, which is under the focused field, above the keyboard.
const KEYBOARD_OFFSET = 120;

type Props = { title: string; explanation: string; children: ReactNode };

export function SignInLayout({ title, explanation, children }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <LinearGradient colors={[palette.navy, palette.deepNavy]} style={styles.fill}>
      <GridPattern cellSize={26} opacity={0.05} />
      <SafeAreaView style={styles.fill}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.brand}>
            <Svg width={66} height={48} aria-hidden>
              <Path
                d="M9 37 33 4l24 33M33 4v33"
                fill="none"
                stroke={palette.white}
                strokeWidth={5.5}
                strokeLinejoin="round"
              />
              <Rect y={36} width={66} height={11} rx={2.5} fill={palette.amber} />
            </Svg>
            <AppText size="display" weight="bold" color="onHeader">
              Tiebeam
            </AppText>
            <AppText color="onHeaderSecondary" isCentered>
              Your work, your card, your people.
            </AppText>
          </View>
          <View style={styles.card}>
            <View style={styles.heading}>
              <AppText role="heading" size="title" weight="bold">
                {title}
              </AppText>
              <AppText size="small" color="secondaryText">
                {explanation}
              </AppText>
            </View>
            {children}
          </View>
          <LegalNotice />
        </KeyboardAwareScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.lg },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.background,
  },
  heading: { gap: spacing.xs },
}));
