import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { fontFamilies, palette, radius, spacing, textSizes, TOUCH_TARGET_SIZE } from '../theme';
import { AppIcon } from './AppIcon';
import { IconButton } from './IconButton';

type Props = { placeholder: string; value: string; onChangeText(text: string): void };

/** For a layout's `headerContent`. The placeholder is also the accessibility label. */
export function SearchInput({ placeholder, value, onChangeText }: Props): ReactElement {
  return (
    <View style={styles.field}>
      <AppIcon name="search" size={18} color="onHeaderSecondary" />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.paleBlue}
        selectionColor={palette.amber}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="onHeaderSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.translucentWhite,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    color: palette.white,
    fontFamily: fontFamilies.regular,
    fontSize: textSizes.body.fontSize,
  },
});
