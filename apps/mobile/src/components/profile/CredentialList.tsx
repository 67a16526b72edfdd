import { formatCredentialDetails, formatCredentialExpiry, type Credential } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

type Props = { credentials: Credential[] };

function CredentialRow({ credential }: { credential: Credential }): ReactElement {
  const { name, expiresOn, isExpired } = credential;
  return (
    <View accessible style={styles.row}>
      <AppIcon name={isExpired ? 'time-outline' : 'ribbon-outline'} color={isExpired ? 'error' : 'link'} />
      <View style={styles.text}>
        <AppText size="small" weight="semibold">
          {name}
        </AppText>
        {formatCredentialDetails(credential).map((line, index) => (
          <AppText key={index} size="caption" color="secondaryText">
            {line}
          </AppText>
        ))}
        {expiresOn ? (
          <AppText
            size="caption"
            weight={isExpired ? 'semibold' : 'regular'}
            color={isExpired ? 'error' : 'secondaryText'}
          >
            {formatCredentialExpiry(credential)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function CredentialList({ credentials }: Props): ReactElement | null {
  if (credentials.length === 0) return null;
  return (
    <Panel title="Credentials">
      {credentials.map((credential, index) => (
        <CredentialRow key={index} credential={credential} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
