import type { ReactElement } from 'react';
import type { CardForm } from '../../hooks/useCardForm';
import { bindInput } from '../../hooks/useSubmitForm';
import { AppText } from '../AppText';
import { FormInput } from '../FormInput';
import { SinglePhotoField } from '../photos/SinglePhotoField';

const HIDDEN_FIELD_HINT = 'Hidden. Turn it on under "Show on card".';

type Props = Pick<CardForm, 'form' | 'values'>;

export function CardContactFields({ form, values }: Props): ReactElement {
  const isLogoHidden = values.photos.length > 0 && !values.shownFields.includes('logo');

  function getVisibilityHint(cardField: 'phone' | 'email' | 'website'): string | undefined {
    return values[cardField] && !values.shownFields.includes(cardField) ? HIDDEN_FIELD_HINT : undefined;
  }

  return (
    <>
      <form.Field name="phone">
        {(field) => (
          <FormInput
            label="Phone number"
            hint={getVisibilityHint('phone')}
            {...bindInput(field)}
            inputMode="tel"
            autoComplete="tel"
          />
        )}
      </form.Field>
      <form.Field name="email">
        {(field) => (
          <FormInput
            label="E-mail address"
            hint={getVisibilityHint('email')}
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
            hint={getVisibilityHint('website')}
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
      {isLogoHidden && (
        <AppText size="caption" color="secondaryText">
          {HIDDEN_FIELD_HINT}
        </AppText>
      )}
    </>
  );
}
