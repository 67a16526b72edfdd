import type { Conversation, GroupPolicy } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveGroupPolicy } from '../../hooks/useGroupChats';
import { useOverlay } from '../../state/OverlayContext';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { SegmentedControl } from '../SegmentedControl';

const POLICY_FIELDS = [
  { name: 'addPolicy', label: 'Who can add members' },
  { name: 'editPolicy', label: 'Who can edit details' },
] as const;

const POLICY_OPTIONS: { value: GroupPolicy; label: string }[] = [
  { value: 'admins', label: 'Admins only' },
  { value: 'all', label: 'Everyone' },
];

type Props = { conversation: Conversation; isEditable: boolean };

export function GroupPolicyPanel({ conversation, isEditable }: Props): ReactElement {
  const { showError } = useOverlay();
  const savePolicy = useSaveGroupPolicy(conversation.id);
  const policies = savePolicy.isPending ? { ...conversation, ...savePolicy.variables } : conversation;

  return (
    <Panel title="Permissions">
      {POLICY_FIELDS.map(({ name, label }) => (
        <View key={name} style={styles.policy}>
          <AppText weight="medium">{label}</AppText>
          {isEditable ? (
            <SegmentedControl
              label={label}
              options={POLICY_OPTIONS}
              value={policies[name]}
              onChange={(policy) => savePolicy.mutate({ [name]: policy }, { onError: showError })}
            />
          ) : (
            <AppText size="small" color="secondaryText">
              {POLICY_OPTIONS.find((option) => option.value === policies[name])?.label}
            </AppText>
          )}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  policy: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
