import { useState, type ReactElement } from 'react';
import { HandleListForm } from '../../components/chapters/HandleListForm';
import { InviteeSearchResults } from '../../components/chapters/InviteeSearchResults';
import { SearchInput } from '../../components/SearchInput';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { TabStrip } from '../../components/TabStrip';
import type { ScreenProps } from '../../types/navigation';

const TAB_OPTIONS = [
  { value: 'search', label: 'Find people' },
  { value: 'list', label: 'List of usernames' },
] as const;

export function InviteToChapterScreen({ route }: ScreenProps<'InviteToChapter'>): ReactElement {
  const { chapterId } = route.params;
  const [tab, setTab] = useState<'search' | 'list'>('search');
  const [query, setQuery] = useState('');

  function changeQuery(text: string): void {
    setQuery(text);
    setTab('search');
  }

  return (
    <StackScreenLayout
      title="Invite people"
      headerContent={<SearchInput placeholder="Name or username" value={query} onChangeText={changeQuery} />}
    >
      <TabStrip label="Ways to invite" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'search' ? (
        <InviteeSearchResults chapterId={chapterId} query={query} />
      ) : (
        <HandleListForm chapterId={chapterId} />
      )}
    </StackScreenLayout>
  );
}
