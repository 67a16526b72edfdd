import type { Person } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { EmptyListView } from '../../components/EmptyListView';
import { PagedList } from '../../components/PagedList';
import { PersonItem } from '../../components/PersonItem';
import { SearchInput } from '../../components/SearchInput';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { ContributorRoleSheet } from '../../components/team/ContributorRoleSheet';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePeoplePicker } from '../../hooks/usePeopleSearch';
import { useProject } from '../../hooks/useProjects';
import { formatPersonDetails } from '../../lib/formatting';
import { useOverlay } from '../../state/OverlayContext';
import type { ScreenProps } from '../../types/navigation';

export function AddContributorScreen({ route }: ScreenProps<'AddContributor'>): ReactElement {
  const { projectId } = route.params;
  const closeScreen = useCloseScreen();
  const { showToast } = useOverlay();
  const [searchText, setSearchText] = useState('');
  const [selectedPerson, setSelectedPerson] = useState<Person | null>(null);
  const peopleQuery = usePeoplePicker(searchText);
  const contributors = useProject(projectId).data?.contributors;

  function renderPerson({ item: person }: { item: Person }): ReactElement {
    const isAdded = contributors?.some(({ userId }) => userId === person.userId);
    return (
      <PersonItem
        user={person}
        details={[formatPersonDetails(person)]}
        accessory={
          isAdded && (
            <AppText size="small" color="secondaryText">
              Added
            </AppText>
          )
        }
        onPress={() =>
          isAdded ? showToast(`You have already added ${person.displayName}.`) : setSelectedPerson(person)
        }
      />
    );
  }

  return (
    <StackScreenLayout
      title="Add team member"
      headerContent={<SearchInput placeholder="Name or username" value={searchText} onChangeText={setSearchText} />}
    >
      <PagedList
        query={peopleQuery}
        keyExtractor={(person) => person.userId}
        renderItem={renderPerson}
        ItemSeparatorComponent={Divider}
        emptyView={
          <EmptyListView
            icon="people-outline"
            title={searchText.trim() ? 'Nobody found' : 'Who worked on this with you?'}
            message="Search for any Tiebeam member by name or username."
          />
        }
      />
      {selectedPerson && (
        <ContributorRoleSheet
          projectId={projectId}
          member={selectedPerson}
          onAdded={closeScreen}
          onClose={() => setSelectedPerson(null)}
        />
      )}
    </StackScreenLayout>
  );
}
