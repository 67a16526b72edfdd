import { CARD_FIELDS, LIMITS, type CardField } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useOwnProfile } from '../../hooks/useAccount';
import type { CardForm } from '../../hooks/useCardForm';
import { Panel } from '../Panel';
import { SwitchItem } from '../SwitchItem';

const FIELD_LABELS: Record<CardField, string> = {
  name: 'Name',
  headline: 'Headline',
  credentials: 'Credentials',
  phone: 'Phone',
  email: 'E-mail',
  website: 'Website',
  logo: 'Logo',
};

type Props = Pick<CardForm, 'form' | 'values'>;

export function CardFieldSwitches({ form, values }: Props): ReactElement {
  const profile = useOwnProfile();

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

  return (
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
  );
}
