import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatCalendarDate } from '@tiebeam/contracts';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useAppearance } from '../../state/AppearanceContext';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { IconButton } from '../IconButton';
import { PressableArea } from '../PressableArea';

/** `value` is a calendar date such as "2030-06-30", or null for a credential that does not expire. */
type Props = { value: string | null; error?: string; onChange(value: string | null): void };

export function CredentialExpiryField({ value, error, onChange }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { scheme } = useAppearance().theme;
  const [isSpinnerOpen, setIsSpinnerOpen] = useState(false);
  // dayjs reads a calendar date in the phone's time zone, which the picker shows; `new Date` would read it in UTC.
  const pickerDate = dayjs(value ?? undefined).toDate();
  const valueText = value ? formatCalendarDate(value) : 'Does not expire';

  function selectDate(date: Date): void {
    onChange(dayjs(date).format('YYYY-MM-DD'));
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: pickerDate,
        mode: 'date',
        startOnYearSelection: true,
        onValueChange: (_event, date) => selectDate(date),
      });
      return;
    }
    // The spinner reports only changes, so the date on which it opens must already be the value.
    selectDate(pickerDate);
    setIsSpinnerOpen(!isSpinnerOpen || value === null);
  }

  return (
    <View style={styles.container}>
      <FieldLabel>Expiry date</FieldLabel>
      <View style={styles.field}>
        <PressableArea aria-label={`Expiry date, ${valueText}`} onPress={togglePicker} style={styles.value}>
          <AppIcon name="calendar-outline" size={20} color="secondaryText" />
          <AppText color={value ? 'text' : 'secondaryText'} style={styles.valueText}>
            {valueText}
          </AppText>
        </PressableArea>
        {value !== null && (
          <IconButton
            icon="close-circle"
            label="Clear expiry date"
            color="secondaryText"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <FieldError message={error} />
      {isSpinnerOpen && value !== null && (
        <DateTimePicker
          accessibilityLabel="Choose the expiry date"
          value={pickerDate}
          mode="date"
          display="spinner"
          themeVariant={scheme}
          onValueChange={(_event, date) => selectDate(date)}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
  },
  valueText: { flex: 1 },
  spinner: { alignSelf: 'center' },
}));
