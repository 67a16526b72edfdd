import { useState, type ReactElement } from 'react';
import { FollowList } from '../../components/people/FollowList';
import { SearchInput } from '../../components/SearchInput';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { TabStrip } from '../../components/TabStrip';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../types/navigation';

const TAB_OPTIONS = [
  { value: 'followers', label: 'Followers' },
  { value: 'following', label: 'Following' },
] as const;

export function FollowsScreen({ route }: ScreenProps<'Follows'>): ReactElement {
  const [kind, setKind] = useState(route.params.kind);
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());

  return (
    <StackScreenLayout
      title={route.params.displayName}
      headerContent={<SearchInput placeholder={`Search ${kind}`} value={typedText} onChangeText={setTypedText} />}
    >
      <TabStrip label="Follows" options={TAB_OPTIONS} value={kind} onChange={setKind} />
      <FollowList key={kind} ownerId={route.params.userId} kind={kind} searchText={searchText} />
    </StackScreenLayout>
  );
}
