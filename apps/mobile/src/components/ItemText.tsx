import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';

type Props = { label: string; detail?: string; color?: ColorName };

/** The label and the detail line that fill a row of a menu or a panel. */
export function ItemText({ label, detail, color }: Props): ReactElement {
  return (
    <View style={styles.text}>
      <AppText weight="medium" color={color}>
        {label}
      </AppText>
      {detail ? (
        <AppText size="caption" color="secondaryText">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
