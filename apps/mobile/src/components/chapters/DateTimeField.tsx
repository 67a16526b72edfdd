import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useColors, useStyles } from '../../hooks/useStyles';
import { formatEventDay, formatTimeOfDay } from '../../lib/eventFormatting';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { PressableArea } from '../PressableArea';

const PICKER_BUTTONS = [
  { mode: 'date', icon: 'calendar-outline', formatValue: formatEventDay },
  { mode: 'time', icon: 'time-outline', formatValue: formatTimeOfDay },
] as const;

type PickerMode = 'date' | 'time';

/** `value` is an ISO 8601 time, shown and picked in the phone's time zone. */
type Props = { label: string; value: string; error: string | undefined; onChange(value: string): void };

/** Android shows each picker as a dialog; iOS shows it under the buttons. */
export function DateTimeField({ label, value, error, onChange }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const colors = useColors();
  const [inlineMode, setInlineMode] = useState<PickerMode | null>(null);
  const pickerProps = {
    value: new Date(value),
    onValueChange: (_event: unknown, date: Date): void => onChange(date.toISOString()),
  };

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, mode });
    else setInlineMode(mode === inlineMode ? null : mode);
  }

  return (
    <View style={styles.container}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.buttons}>
        {PICKER_BUTTONS.map(({ mode, icon, formatValue }) => (
          <PressableArea
            key={mode}
            aria-label={`${label} ${mode}, ${formatValue(value)}`}
            onPress={() => togglePicker(mode)}
            style={[styles.button, mode === inlineMode && styles.active, Boolean(error) && styles.invalid]}
          >
            <AppIcon name={icon} size={20} color="link" />
            <AppText style={styles.value}>{formatValue(value)}</AppText>
          </PressableArea>
        ))}
      </View>
      <FieldError message={error} />
      {inlineMode && (
        <DateTimePicker
          key={inlineMode}
          {...pickerProps}
          mode={inlineMode}
          display={inlineMode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.link}
          style={styles.picker}
        />
      )}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  value: { flexShrink: 1 },
  active: { borderColor: colors.link },
  invalid: { borderColor: colors.error },
  picker: { alignSelf: 'center' },
}));
