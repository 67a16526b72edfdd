import type { Person } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useInvitations } from '../../hooks/useChapterMembers';
import { usePeoplePicker } from '../../hooks/usePeopleSearch';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatPersonDetails } from '../../lib/formatting';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { EmptyListView } from '../EmptyListView';
import { PagedList } from '../PagedList';
import { PersonItem } from '../PersonItem';

const STATUS_LABELS = { invited: 'Invited', active: 'Member' };

type Props = { chapterId: string; query: string };

export function InviteeSearchResults({ chapterId, query }: Props): ReactElement {
  const navigation = useStackNavigation();
  const peopleQuery = usePeoplePicker(query);
  const { getInvitationStatus, sendInvitation } = useInvitations(chapterId);

  function renderPerson(person: Person): ReactElement {
    const status = getInvitationStatus(person.handle);
    return (
      <PersonItem
        user={person}
        details={[`@${person.handle}`, person.profession ? formatPersonDetails(person) : '']}
        accessory={
          status === 'invited' || status === 'active' ? (
            <AppText size="small" weight="medium" color="secondaryText">
              {STATUS_LABELS[status]}
            </AppText>
          ) : (
            <ActionButton
              label="Invite"
              accessibilityLabel={`Invite ${person.displayName}`}
              isBusy={status === 'sending'}
              onPress={() => sendInvitation(person.handle)}
            />
          )
        }
        onPress={() => navigation.navigate('Profile', { userId: person.userId })}
      />
    );
  }

  return (
    <PagedList
      query={peopleQuery}
      keyExtractor={(person) => person.userId}
      renderItem={({ item }) => renderPerson(item)}
      ItemSeparatorComponent={Divider}
      emptyView={
        <EmptyListView
          icon="search-outline"
          title={query.trim() ? 'Nobody found' : 'Find people to invite'}
          message="Search by name or username. They need a Tiebeam account."
        />
      }
    />
  );
}
