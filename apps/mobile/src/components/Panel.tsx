import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius } from '../theme';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

type Props = { title?: string; style?: StyleProp<ViewStyle>; children: ReactNode };

/** A tinted, rounded group with a divider between its children. */
export function Panel({ title, style, children }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={style}>
      {title ? <SectionTitle title={title} /> : null}
      <View style={styles.panel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  panel: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.lg, backgroundColor: colors.surface },
}));
