import { buildCardContent, type Card } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useOwnProfile } from '../../hooks/useAccount';
import { useCardForm } from '../../hooks/useCardForm';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { FormScreenLayout } from '../FormScreenLayout';
import { PillGroup } from '../PillGroup';
import { AccentPicker } from './AccentPicker';
import { BusinessCard } from './BusinessCard';
import { CardContactFields } from './CardContactFields';
import { CardFieldSwitches } from './CardFieldSwitches';

const TEMPLATE_OPTIONS = [
  { value: 1, label: 'Title block' },
  { value: 2, label: 'Blueprint' },
  { value: 3, label: 'Steel' },
  { value: 4, label: 'Studio' },
] as const;

// On a shorter screen, a pinned preview and the keyboard would leave no room for the focused field.
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 760;

type Props = { card: Card };

export function CardEditor({ card }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { height, fontScale } = useWindowDimensions();
  const isPreviewPinned = height >= MIN_HEIGHT_FOR_PINNED_PREVIEW * Math.max(fontScale, 1);
  const profile = useOwnProfile();
  const draftForm = useCardForm(card, useCloseScreen());
  const { form, values } = draftForm;

  const preview = (
    <BusinessCard
      card={buildCardContent({ ...values, logoKey: null }, profile)}
      draftLogo={values.shownFields.includes('logo') ? values.photos[0] : undefined}
    />
  );

  return (
    <FormScreenLayout
      title="Business Card"
      draftForm={draftForm}
      pinnedContent={isPreviewPinned && <View style={styles.pinnedPreview}>{preview}</View>}
    >
      {!isPreviewPinned && preview}
      <form.Field name="template">
        {(field) => (
          <PillGroup
            label="Template"
            options={TEMPLATE_OPTIONS}
            value={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="accentHex">
        {(field) => <AccentPicker value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <CardFieldSwitches form={form} values={values} />
      <CardContactFields form={form} values={values} />
    </FormScreenLayout>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  pinnedPreview: { paddingVertical: spacing.lg, backgroundColor: colors.mutedSurface },
}));
