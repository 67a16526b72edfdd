import { buildCardContent, CARD_FIELDS, cardInputSchema, LIMITS, type Card, type CardField } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useOwnProfile } from '../../hooks/useAccount';
import { useSaveCard } from '../../hooks/useCard';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useStyles } from '../../hooks/useStyles';
import { bindInput } from '../../hooks/useSubmitForm';
import { defineStyles, spacing } from '../../theme';
import type { DraftPhoto } from '../../types/photos';
import { FormInput } from '../FormInput';
import { FormScreenLayout } from '../FormScreenLayout';
import { Panel } from '../Panel';
import { SinglePhotoField } from '../photos/SinglePhotoField';
import { PillGroup } from '../PillGroup';
import { SwitchItem } from '../SwitchItem';
import { AccentPicker } from './AccentPicker';
import { BusinessCard } from './BusinessCard';

const TEMPLATE_OPTIONS = [
  { value: 1, label: 'Title block' },
  { value: 2, label: 'Blueprint' },
  { value: 3, label: 'Steel' },
  { value: 4, label: 'Studio' },
] as const;

const FIELD_LABELS: Record<CardField, string> = {
  name: 'Name',
  headline: 'Headline',
  credentials: 'Credentials',
  phone: 'Phone',
  email: 'E-mail',
  website: 'Website',
  logo: 'Logo',
};

// On a shorter screen, a pinned preview and the keyboard would leave no room for the focused field.
const MIN_HEIGHT_FOR_PINNED_PREVIEW = 760;

type Props = { card: Card };

export function CardEditor({ card }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const isPreviewPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_PREVIEW;
  const closeScreen = useCloseScreen();
  const profile = useOwnProfile();
  const saveCard = useSaveCard();

  const draftForm = useDraftForm({
    draftName: 'card',
    initialValues: {
      template: card.template,
      accentHex: card.accentHex,
      shownFields: card.shownFields,
      phone: card.phone ?? '',
      email: card.email ?? '',
      website: card.website ?? '',
      photos: (card.logoKey ? [{ key: card.logoKey }] : []) as DraftPhoto[],
    },
    async onSubmit(values) {
      await saveCard.mutateAsync({ input: cardInputSchema.parse(values), photos: values.photos });
      closeScreen();
    },
  });
  const { form, values } = draftForm;

  function setFieldShown(cardField: CardField, isShown: boolean): void {
    form.setFieldValue('shownFields', (shownFields) =>
      CARD_FIELDS.filter((name) => (name === cardField ? isShown : shownFields.includes(name))),
    );
  }

  const fieldDetails: Record<CardField, string> = {
    name: profile.displayName,
    headline: profile.headline || 'Add one in Edit profile',
    credentials:
      profile.credentials.length > 0
        ? `The first ${LIMITS.cardCredentialCount} on your profile`
        : 'Add them in Edit profile',
    phone: values.phone || 'Enter it below',
    email: values.email || 'Enter it below',
    website: values.website || 'Enter it below',
    logo: values.photos.length > 0 ? 'Your logo' : 'Add it below',
  };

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
      <Panel title="Show on card">
        {CARD_FIELDS.map((cardField) => (
          <SwitchItem
            key={cardField}
            label={FIELD_LABELS[cardField]}
            detail={fieldDetails[cardField]}
            value={values.shownFields.includes(cardField)}
            onChange={(isShown) => setFieldShown(cardField, isShown)}
          />
        ))}
      </Panel>
      <form.Field name="phone">
        {(field) => <FormInput label="Phone number" {...bindInput(field)} inputMode="tel" autoComplete="tel" />}
      </form.Field>
      <form.Field name="email">
        {(field) => (
          <FormInput
            label="E-mail address"
            {...bindInput(field)}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <form.Field name="website">
        {(field) => (
          <FormInput
            label="Web address"
            {...bindInput(field)}
            inputMode="url"
            autoComplete="url"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </form.Field>
      <form.Field name="photos">
        {(field) => (
          <SinglePhotoField
            kind="logo"
            destination="cardLogo"
            photos={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
    </FormScreenLayout>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  pinnedPreview: { paddingVertical: spacing.lg, backgroundColor: colors.mutedSurface },
}));
