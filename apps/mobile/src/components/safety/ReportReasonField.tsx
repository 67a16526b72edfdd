import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { Panel } from '../Panel';
import { PressableArea } from '../PressableArea';

const REASONS = [
  'Spam or scam',
  'Harassment or hate',
  'Someone else’s work',
  'False identity or credentials',
  'Sexual or violent content',
  'Something else',
];

type Props = { value: string; error: string | undefined; onChange(reason: string): void };

export function ReportReasonField({ value, error, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Reason" style={styles.field}>
      <FieldError message={error} />
      <Panel>
        {REASONS.map((reason) => {
          const isSelected = reason === value;
          return (
            <PressableArea
              key={reason}
              role="radio"
              aria-label={reason}
              aria-checked={isSelected}
              onPress={() => onChange(reason)}
              style={styles.row}
            >
              <AppIcon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                color={isSelected ? 'link' : 'secondaryText'}
              />
              <AppText weight={isSelected ? 'semibold' : 'regular'} style={styles.label}>
                {reason}
              </AppText>
            </PressableArea>
          );
        })}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
