import { PROFESSION_LABELS, professionSchema } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProfileForm } from '../../hooks/useProfileForm';
import { bindInput, getFieldError } from '../../hooks/useSubmitForm';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { FormInput } from '../FormInput';
import { SinglePhotoField } from '../photos/SinglePhotoField';
import { PillGroup } from '../PillGroup';

const PROFESSION_OPTIONS = professionSchema.options.map((value) => ({ value, label: PROFESSION_LABELS[value] }));

type Props = Pick<ProfileForm, 'form'>;

export function BasicProfileFields({ form }: Props): ReactElement {
  return (
    <>
      <form.Field name="photos">
        {(field) => (
          <SinglePhotoField
            kind="photo"
            destination="avatar"
            photos={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="displayName">
        {(field) => <FormInput label="Name" {...bindInput(field)} autoComplete="name" autoCapitalize="words" />}
      </form.Field>
      <form.Field name="profession">
        {(field) => (
          <View>
            <FieldLabel>Profession</FieldLabel>
            <PillGroup
              label="Profession"
              options={PROFESSION_OPTIONS}
              value={field.state.value}
              onChange={field.handleChange}
            />
            <FieldError message={getFieldError(field)} />
          </View>
        )}
      </form.Field>
      <form.Field name="headline">
        {(field) => <FormInput label="Headline" {...bindInput(field)} placeholder="Your role and firm" />}
      </form.Field>
      <form.Field name="location">
        {(field) => (
          <FormInput
            label="Location"
            {...bindInput(field)}
            placeholder="City or region"
            autoCapitalize="words"
            textContentType="addressCityAndState"
          />
        )}
      </form.Field>
    </>
  );
}
