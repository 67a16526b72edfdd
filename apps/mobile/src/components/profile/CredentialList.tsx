import { joinDetails, type Credential } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

type Props = { credentials: Credential[] };

export function CredentialList({ credentials }: Props): ReactElement | null {
  if (credentials.length === 0) return null;
  return (
    <Panel title="Credentials">
      {credentials.map(({ name, issuer, year }, index) => (
        <View key={index} style={styles.row}>
          <AppIcon name="ribbon-outline" color="link" />
          <View style={styles.text}>
            <AppText size="small" weight="semibold">
              {name}
            </AppText>
            {issuer || year ? (
              <AppText size="caption" color="secondaryText">
                {joinDetails([issuer, year])}
              </AppText>
            ) : null}
          </View>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
