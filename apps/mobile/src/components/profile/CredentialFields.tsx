import { LIMITS } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EMPTY_CREDENTIAL, type ProfileForm } from '../../hooks/useProfileForm';
import { useStyles } from '../../hooks/useStyles';
import { bindInput, getFieldError } from '../../hooks/useSubmitForm';
import { defineStyles, radius, spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { FormInput } from '../FormInput';
import { SectionTitle } from '../SectionTitle';
import { CredentialExpiryField } from './CredentialExpiryField';

type Props = Pick<ProfileForm, 'form'>;

export function CredentialFields({ form }: Props): ReactElement {
  const styles = useStyles(buildStyles);

  return (
    <form.Field name="credentials" mode="array">
      {(credentials) => (
        <View>
          <SectionTitle title="Credentials" />
          {credentials.state.value.map((_, index) => (
            <View key={index} style={styles.credential}>
              <form.Field name={`credentials[${index}].name`}>
                {(field) => (
                  <FormInput label="Credential" {...bindInput(field)} placeholder="Licence, degree or membership" />
                )}
              </form.Field>
              <View style={styles.row}>
                <form.Field name={`credentials[${index}].issuer`}>
                  {(field) => <FormInput label="Issuer" {...bindInput(field)} containerStyle={styles.wideField} />}
                </form.Field>
                <form.Field name={`credentials[${index}].year`}>
                  {(field) => (
                    <FormInput
                      label="Year"
                      {...bindInput(field)}
                      inputMode="numeric"
                      containerStyle={styles.narrowField}
                    />
                  )}
                </form.Field>
              </View>
              <form.Field name={`credentials[${index}].licenseNumber`}>
                {(field) => (
                  <FormInput
                    label="Licence number"
                    {...bindInput(field)}
                    placeholder="Optional"
                    autoCapitalize="characters"
                    autoCorrect={false}
                  />
                )}
              </form.Field>
              <form.Field name={`credentials[${index}].expiresOn`}>
                {(field) => (
                  <CredentialExpiryField
                    value={field.state.value}
                    error={getFieldError(field)}
                    onChange={field.handleChange}
                  />
                )}
              </form.Field>
              <ActionButton
                label="Remove"
                accessibilityLabel={`Remove credential ${index + 1}`}
                icon="trash-outline"
                variant="text"
                onPress={() => credentials.removeValue(index)}
              />
            </View>
          ))}
          {credentials.state.value.length < LIMITS.credentialCount && (
            <ActionButton
              label="Add credential"
              icon="add"
              variant="outlined"
              onPress={() => credentials.pushValue(EMPTY_CREDENTIAL)}
            />
          )}
        </View>
      )}
    </form.Field>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  credential: {
    gap: spacing.sm,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  wideField: { flex: 2 },
  narrowField: { flex: 1 },
}));
