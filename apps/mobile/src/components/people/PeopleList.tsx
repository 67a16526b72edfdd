import type { Person, SuggestedPerson } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatPersonDetails } from '../../lib/formatting';
import { formatSuggestionReason } from '../../lib/suggestionReasons';
import { useSession } from '../../state/SessionContext';
import { Divider } from '../Divider';
import { EmptyListView } from '../EmptyListView';
import { PagedList } from '../PagedList';
import { PersonItem } from '../PersonItem';
import { FollowButton } from './FollowButton';

type Props = {
  query: PagedQuery<Person | SuggestedPerson>;
  searchText: string;
  /** Shown for an empty list when `searchText` is empty. */
  emptyView: ReactElement;
};

export function PeopleList({ query, searchText, emptyView }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useSession();
  const noMatchView = (
    <EmptyListView
      icon="search-outline"
      title="Nobody found"
      message="Check the spelling, or try a name, username, profession or location."
    />
  );

  return (
    <PagedList
      // A new search starts at the top.
      key={searchText}
      query={query}
      keyExtractor={(person) => person.userId}
      renderItem={({ item: person }) => (
        <PersonItem
          user={person}
          details={[
            formatPersonDetails(person),
            'joinedAt' in person ? formatSuggestionReason(person) : (person.headline ?? ''),
          ]}
          accessory={person.userId !== userId && <FollowButton person={person} isCompact />}
          onPress={() => navigation.navigate('Profile', { userId: person.userId })}
        />
      )}
      ItemSeparatorComponent={Divider}
      emptyView={searchText ? noMatchView : emptyView}
    />
  );
}
