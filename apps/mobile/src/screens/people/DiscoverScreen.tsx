import type { Profession } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyListView } from '../../components/EmptyListView';
import { PeopleList } from '../../components/people/PeopleList';
import { ScanCodeButton } from '../../components/people/ScanCodeButton';
import { PillGroup } from '../../components/PillGroup';
import { SearchInput } from '../../components/SearchInput';
import { SectionTitle } from '../../components/SectionTitle';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDiscoverPeople } from '../../hooks/usePeopleSearch';
import { useRefetchOnTabPress } from '../../hooks/useRefetchOnTabPress';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../theme';

const PROFESSION_OPTIONS: { value: Profession | null; label: string }[] = [
  { value: null, label: 'All' },
  { value: 'architect', label: 'Architects' },
  { value: 'engineer', label: 'Engineers' },
  { value: 'contractor', label: 'Contractors' },
  { value: 'other', label: 'Other' },
];

export function DiscoverScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [typedText, setTypedText] = useState('');
  const [profession, setProfession] = useState<Profession | null>(null);
  const searchText = useDebouncedValue(typedText.trim());
  const peopleQuery = useDiscoverPeople({ query: searchText, profession });
  useRefetchOnTabPress(peopleQuery.refetch);

  return (
    <TabScreenLayout
      title="Discover"
      actions={<ScanCodeButton />}
      headerContent={
        <SearchInput placeholder="Name, profession or location" value={typedText} onChangeText={setTypedText} />
      }
    >
      <View>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.filters}
        >
          <PillGroup label="Profession" options={PROFESSION_OPTIONS} value={profession} onChange={setProfession} />
        </ScrollView>
        <SectionTitle title={searchText ? 'Results' : 'Suggested for you'} style={styles.title} />
      </View>
      <PeopleList
        key={profession}
        query={peopleQuery}
        searchText={searchText}
        emptyView={
          <EmptyListView
            icon="people-outline"
            title="No suggestions right now"
            message="Search by name, or show your QR code to the people you work with."
            action={{ label: 'Show my QR code', onPress: () => navigation.navigate('QrCode') }}
          />
        }
      />
    </TabScreenLayout>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
});
