import type { FollowListKind } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useFollowList } from '../../hooks/usePeopleSearch';
import { useSession } from '../../state/SessionContext';
import { EmptyListView } from '../EmptyListView';
import { PeopleList } from './PeopleList';

const EMPTY_TEXTS = {
  followers: { title: 'No followers yet', ownerHint: 'Share your QR code so that people can follow your work.' },
  following: { title: 'Not following anyone yet', ownerHint: 'Find people to follow in Discover.' },
};

type Props = { ownerId: string; kind: FollowListKind; searchText: string };

export function FollowList({ ownerId, kind, searchText }: Props): ReactElement {
  const isOwner = useSession().userId === ownerId;
  const followsQuery = useFollowList(ownerId, kind, searchText);
  const { title, ownerHint } = EMPTY_TEXTS[kind];

  return (
    <PeopleList
      query={followsQuery}
      searchText={searchText}
      emptyView={<EmptyListView icon="people-outline" title={title} message={isOwner ? ownerHint : undefined} />}
    />
  );
}
