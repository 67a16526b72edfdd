import type { Person } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { formatPersonDetails } from '../../lib/formatting';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { UserAvatar } from '../UserAvatar';
import { PeopleResultList } from './PeopleResultList';
import { RecipientOption } from './RecipientOption';

type Props = {
  query: string;
  selectedPeople: Person[];
  /** The users who are in the group already. */
  memberIds?: string[];
  onChange(selectedPeople: Person[]): void;
};

/** Search results to tick, under a row that keeps the selection in view across searches. */
export function PeopleChecklist({ query, selectedPeople, memberIds = [], onChange }: Props): ReactElement {
  const styles = useStyles(buildStyles);

  function isSelected({ userId }: Person): boolean {
    return selectedPeople.some((person) => person.userId === userId);
  }

  function togglePerson(person: Person): void {
    onChange(
      isSelected(person)
        ? selectedPeople.filter(({ userId }) => userId !== person.userId)
        : [person, ...selectedPeople],
    );
  }

  function renderRecipient(person: Person): ReactElement {
    const isMember = memberIds.includes(person.userId);
    return (
      <RecipientOption
        recipient={person}
        detail={isMember ? 'Already in this group' : formatPersonDetails(person)}
        isSelected={isMember || isSelected(person)}
        isDisabled={isMember}
        onToggle={() => togglePerson(person)}
      />
    );
  }

  return (
    <>
      <View>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.selection}
        >
          {selectedPeople.map((person) => (
            <PressableArea
              key={person.userId}
              aria-label={`Deselect ${person.displayName}`}
              onPress={() => togglePerson(person)}
              style={styles.chip}
            >
              <UserAvatar user={person} size={32} />
              <AppText size="small" weight="medium" numberOfLines={1} style={styles.chipLabel}>
                {person.displayName}
              </AppText>
              <AppIcon name="close" size={18} color="secondaryText" />
            </PressableArea>
          ))}
        </ScrollView>
      </View>
      <PeopleResultList query={query} renderPerson={renderRecipient} />
    </>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  selection: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.mutedSurface,
  },
  chipLabel: { maxWidth: 140, marginHorizontal: spacing.sm },
}));
