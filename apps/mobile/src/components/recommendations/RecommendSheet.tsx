import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  countCharacters,
  joinDetails,
  LIMITS,
  recommendationInputSchema,
  RELATIONSHIP_LABELS,
  relationshipSchema,
  type Recommendation,
  type RecommendationInput,
  type UserSummary,
} from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSaveRecommendation } from '../../hooks/useRecommendations';
import { bindInput } from '../../hooks/useSubmitForm';
import { fetchAuthoredRecommendation } from '../../lib/api/recommendations';
import { formatCharacterCount } from '../../lib/formatting';
import { useOverlay } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { DraftNotice } from '../DraftNotice';
import { ErrorNotice } from '../ErrorNotice';
import { FieldLabel } from '../FieldLabel';
import { FormInput } from '../FormInput';
import { IconButton } from '../IconButton';
import { ModalSheet } from '../ModalSheet';
import { PillGroup } from '../PillGroup';

const RELATIONSHIP_OPTIONS = relationshipSchema.options.map((value) => ({ value, label: RELATIONSHIP_LABELS[value] }));

function formatLengthHint(text: string): string {
  const characterCount = countCharacters(text.trim());
  if (characterCount < LIMITS.minRecommendationLength) {
    return `${characterCount} of at least ${LIMITS.minRecommendationLength} characters`;
  }
  return formatCharacterCount(text, LIMITS.maxRecommendationLength);
}

function buildRecommendationValues(recommendation: Recommendation | null): RecommendationInput {
  return { text: recommendation?.text ?? '', relationship: recommendation?.relationship ?? 'workedTogether' };
}

/** Edits `recommendation`, or writes a new one when it is null. */
type Props = { subject: UserSummary; recommendation: Recommendation | null; onClose(): void };

export function RecommendSheet({ subject, recommendation, onClose }: Props): ReactElement {
  const { api } = useSession();
  const { showToast } = useOverlay();
  const saveRecommendation = useSaveRecommendation(subject.userId, recommendation?.id);

  function fetchLatestValues(): Promise<RecommendationInput> {
    return fetchAuthoredRecommendation(api, subject.userId).then(buildRecommendationValues);
  }

  const { form, values, submit, isSubmitting, errorMessage, hasDraft, discardDraft } =
    useDraftForm<RecommendationInput>({
      draftName: `recommendation:${subject.userId}`,
      initialValues: buildRecommendationValues(recommendation),
      fetchLatestValues: recommendation ? fetchLatestValues : undefined,
      async onSubmit(submittedValues) {
        await saveRecommendation.mutateAsync(recommendationInputSchema.parse(submittedValues));
        showToast('Recommendation saved');
        onClose();
      },
    });

  return (
    <ModalSheet onClose={onClose}>
      <View style={styles.titleRow}>
        <AppText role="heading" size="heading" weight="semibold" numberOfLines={2} style={styles.title}>
          {recommendation ? 'Edit your recommendation' : `Recommend ${subject.displayName}`}
        </AppText>
        <IconButton icon="close" label="Close" color="secondaryText" onPress={onClose} />
      </View>
      <View style={styles.fields}>
        <View>
          <FieldLabel>Your relationship to them</FieldLabel>
          <form.Field name="relationship">
            {(field) => (
              <PillGroup
                label="Relationship"
                options={RELATIONSHIP_OPTIONS}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </form.Field>
        </View>
        <form.Field name="text">
          {(field) => (
            <FormInput
              label="Your recommendation"
              {...bindInput(field)}
              InputComponent={BottomSheetTextInput}
              multiline
              placeholder="What did you build together, and what stood out?"
              hint={joinDetails([formatLengthHint(values.text), hasDraft ? 'Draft saved' : null])}
              style={styles.input}
            />
          )}
        </form.Field>
        <ErrorNotice message={errorMessage} />
        <ActionButton label={recommendation ? 'Save changes' : 'Submit'} isBusy={isSubmitting} onPress={submit} />
        {/* Only after a failure: otherwise the first keystroke would resize the sheet. */}
        {hasDraft && errorMessage !== null && <DraftNotice onDiscard={discardDraft} />}
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  // Long text scrolls inside the input, which keeps the submit button above the keyboard.
  input: { maxHeight: 160 },
});
