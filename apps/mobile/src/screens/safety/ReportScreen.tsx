import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormInput } from '../../components/FormInput';
import { FormScreenLayout } from '../../components/FormScreenLayout';
import { Panel } from '../../components/Panel';
import { ReportReasonField } from '../../components/safety/ReportReasonField';
import { SwitchItem } from '../../components/SwitchItem';
import { BLOCK_EXPLANATION } from '../../hooks/useBlocks';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useReportForm } from '../../hooks/useReportForm';
import { bindInput, getFieldError } from '../../hooks/useSubmitForm';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { targetKind, author } = route.params;
  const draftForm = useReportForm(route.params, useCloseScreen());
  const { form } = draftForm;

  return (
    <FormScreenLayout title="Report" submitLabel="Send" draftForm={draftForm}>
      <View style={styles.introduction}>
        <AppText role="heading" size="heading" weight="semibold">
          What is wrong with this {targetKind}?
        </AppText>
        <AppText size="small" color="secondaryText">
          The Tiebeam team gets a copy of it. {author.displayName} will not be told who reported it.
        </AppText>
      </View>
      <form.Field name="reason">
        {(field) => (
          <ReportReasonField value={field.state.value} error={getFieldError(field)} onChange={field.handleChange} />
        )}
      </form.Field>
      <form.Field name="details">
        {(field) => <FormInput label="Details (optional)" {...bindInput(field)} multiline />}
      </form.Field>
      <Panel>
        <form.Field name="shouldBlock">
          {(field) => (
            <SwitchItem
              label={`Also block ${author.displayName}`}
              detail={BLOCK_EXPLANATION}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.Field>
      </Panel>
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
