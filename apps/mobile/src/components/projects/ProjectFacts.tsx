import type { Project } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

type Props = { project: Project };

export function ProjectFacts({ project }: Props): ReactElement | null {
  const { role, type, location, year } = project;
  const facts = Object.entries({ Role: role, Type: type, Location: location, Year: year }).filter(([, value]) => value);

  if (facts.length === 0) return null;
  return (
    <Panel>
      <View style={styles.grid}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <AppText size="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText weight="medium">{value}</AppText>
          </View>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  fact: { width: '50%', padding: spacing.sm },
});
