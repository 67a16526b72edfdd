import { conversationInputSchema, type Person } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { PeopleChecklist } from '../../components/chat/PeopleChecklist';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormInput } from '../../components/FormInput';
import { SearchInput } from '../../components/SearchInput';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useCreateGroup } from '../../hooks/useGroupChats';
import { bindInput } from '../../hooks/useSubmitForm';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const INITIAL_VALUES: { name: string; members: Person[] } = { name: '', members: [] };

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const [query, setQuery] = useState('');
  const createGroup = useCreateGroup();
  const { form, values, submit, isSubmitting, errorMessage } = useDraftForm({
    draftName: 'newGroup',
    initialValues: INITIAL_VALUES,
    async onSubmit({ name, members }, clientId) {
      const userIds = members.map((member) => member.userId);
      const group = await createGroup.mutateAsync(
        conversationInputSchema.parse({ kind: 'group', name, userIds, clientId }),
      );
      if (!navigation.isFocused()) return;
      navigation.popToTop();
      navigation.navigate('Chat', { conversationId: group.id });
    },
  });

  return (
    <StackScreenLayout
      title="New group"
      actions={<ActionButton label="Create" variant="header" isBusy={isSubmitting} onPress={submit} />}
      headerContent={<SearchInput placeholder="Search people" value={query} onChangeText={setQuery} />}
    >
      <View style={styles.fields}>
        <ErrorNotice message={errorMessage} />
        <form.Field name="name">
          {(field) => <FormInput label="Group name" {...bindInput(field)} hint="Then choose at least two people." />}
        </form.Field>
      </View>
      <PeopleChecklist
        query={query}
        selectedPeople={values.members}
        onChange={(members) => form.setFieldValue('members', members)}
      />
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
