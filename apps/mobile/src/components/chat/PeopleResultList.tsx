import type { Person } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { usePeoplePicker } from '../../hooks/usePeopleSearch';
import { EmptyListView } from '../EmptyListView';
import { PagedList } from '../PagedList';

type Props = { query: string; renderPerson(person: Person): ReactElement };

/** The user's followees until something is typed, then the matches. */
export function PeopleResultList({ query, renderPerson }: Props): ReactElement {
  return (
    <PagedList
      query={usePeoplePicker(query)}
      keyExtractor={(person) => person.userId}
      renderItem={({ item }) => renderPerson(item)}
      emptyView={
        <EmptyListView
          icon="search-outline"
          title={query.trim() ? 'Nobody found' : 'Find people to message'}
          message="Search by name, username, profession or location."
        />
      }
    />
  );
}
