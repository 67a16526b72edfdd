import { FlashList } from '@shopify/flash-list';
import { formatCount, LIMITS, type Project } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useOwnProfile } from '../../hooks/useAccount';
import { usePortfolioPdf } from '../../hooks/usePortfolioPdf';
import { useStyles } from '../../hooks/useStyles';
import { getDefaultPaperSize, type PaperSize } from '../../lib/pdfPrinting';
import { useOverlay } from '../../state/OverlayContext';
import { defineStyles, spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ErrorNotice } from '../ErrorNotice';
import { ProgressBar } from '../ProgressBar';
import { SegmentedControl } from '../SegmentedControl';
import { SelectableProjectRow } from './SelectableProjectRow';

const MAX_PROJECT_COUNT = LIMITS.portfolioProjectCount;
const PAPER_OPTIONS: { value: PaperSize; label: string }[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'US Letter' },
];
const INTRODUCTION =
  `Choose up to ${MAX_PROJECT_COUNT} projects. Each gets a page, after a cover with your card, credentials and QR code. ` +
  'Your recommendations come last.';
const PRIVACY_NOTE = 'Your profile is private, so the QR code opens only your name and photo.';

type Props = { projects: Project[] };

export function PortfolioPdfForm({ projects }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { showToast } = useOverlay();
  const { isPublic } = useOwnProfile();
  const { sharePdf, progress, errorMessage } = usePortfolioPdf();
  const [paperSize, setPaperSize] = useState(getDefaultPaperSize);
  const [chosenIds, setChosenIds] = useState<string[] | null>(null);

  const allIds = projects.map((project) => project.id);
  const defaultIds = allIds.slice(0, MAX_PROJECT_COUNT);
  // In portfolio order, and without the projects that were deleted since they were chosen.
  const projectIds = chosenIds ? allIds.filter((id) => chosenIds.includes(id)) : defaultIds;
  const selectAllLabel = allIds.length > MAX_PROJECT_COUNT ? `Select first ${MAX_PROJECT_COUNT}` : 'Select all';

  function toggleProject(projectId: string): void {
    if (projectIds.includes(projectId)) setChosenIds(projectIds.filter((id) => id !== projectId));
    else if (projectIds.length < MAX_PROJECT_COUNT) setChosenIds([...projectIds, projectId]);
    else showToast(`A PDF holds up to ${MAX_PROJECT_COUNT} projects. Deselect one first.`);
  }

  const header = (
    <View style={styles.header}>
      <AppText size="small" color="secondaryText">
        {isPublic ? INTRODUCTION : `${INTRODUCTION} ${PRIVACY_NOTE}`}
      </AppText>
      <SegmentedControl label="Paper size" options={PAPER_OPTIONS} value={paperSize} onChange={setPaperSize} />
      <View style={styles.selectionRow}>
        <AppText weight="semibold">{formatCount(projectIds.length, 'project')} selected</AppText>
        {projectIds.length > 0 ? (
          <ActionButton
            label="Clear"
            accessibilityLabel="Clear selection"
            variant="text"
            onPress={() => setChosenIds([])}
          />
        ) : (
          <ActionButton label={selectAllLabel} variant="text" onPress={() => setChosenIds(defaultIds)} />
        )}
      </View>
    </View>
  );
  return (
    <>
      <FlashList
        data={projects}
        keyExtractor={(project) => project.id}
        renderItem={({ item }) => (
          <SelectableProjectRow
            project={item}
            isSelected={projectIds.includes(item.id)}
            onToggle={() => toggleProject(item.id)}
          />
        )}
        ListHeaderComponent={header}
      />
      <View style={styles.footer}>
        <ErrorNotice message={errorMessage} />
        {progress !== null && <ProgressBar label="Making your PDF" progress={progress} />}
        <ActionButton
          label={progress === null ? 'Share PDF' : 'Making your PDF'}
          icon="share-outline"
          isBusy={progress !== null}
          isDisabled={projectIds.length === 0}
          onPress={() => sharePdf({ projectIds, paperSize })}
        />
      </View>
    </>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  selectionRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  footer: { gap: spacing.sm, padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
}));
