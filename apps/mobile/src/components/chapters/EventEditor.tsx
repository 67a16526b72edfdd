import { eventInputSchema, type ChapterEvent } from '@tiebeam/contracts';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSaveEvent } from '../../hooks/useEvents';
import { bindInput, getFieldError } from '../../hooks/useSubmitForm';
import { fetchEvent } from '../../lib/api/events';
import { useSession } from '../../state/SessionContext';
import { FormInput } from '../FormInput';
import { FormScreenLayout } from '../FormScreenLayout';
import { DateTimeField } from './DateTimeField';

type EventValues = Pick<ChapterEvent, 'title' | 'startsAt' | 'endsAt' | 'location' | 'notes'>;

function buildEventValues(event: ChapterEvent | undefined): EventValues {
  const nextHour = dayjs().add(1, 'hour').startOf('hour');
  return {
    title: event?.title ?? '',
    startsAt: event?.startsAt ?? nextHour.toISOString(),
    endsAt: event?.endsAt ?? nextHour.add(1, 'hour').toISOString(),
    location: event?.location ?? '',
    notes: event?.notes ?? '',
  };
}

/** Without `event`, the editor creates one. */
type Props = { chapterId: string; event?: ChapterEvent };

export function EventEditor({ chapterId, event }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const saveEvent = useSaveEvent(chapterId, event?.id);
  const { api } = useSession();

  const draftForm = useDraftForm({
    draftName: `event:${chapterId}:${event?.id ?? 'new'}`,
    initialValues: buildEventValues(event),
    fetchLatestValues: event && (() => fetchEvent(api, event.id).then(buildEventValues)),
    async onSubmit(values, clientId) {
      await saveEvent.mutateAsync(eventInputSchema.parse({ ...values, clientId }));
      closeScreen();
    },
  });
  const { form, values } = draftForm;

  /** Moves the end too, so that the event keeps its duration. */
  function changeStartTime(startsAt: string): void {
    const durationMs = dayjs(values.endsAt).diff(values.startsAt);
    form.setFieldValue('startsAt', startsAt);
    form.setFieldValue('endsAt', durationMs > 0 ? dayjs(startsAt).add(durationMs, 'ms').toISOString() : values.endsAt);
  }

  return (
    <FormScreenLayout title={event ? 'Edit event' : 'New event'} draftForm={draftForm}>
      <form.Field name="title">{(field) => <FormInput label="Title" {...bindInput(field)} />}</form.Field>
      <form.Field name="startsAt">
        {(field) => (
          <DateTimeField
            label="Start"
            value={field.state.value}
            error={getFieldError(field)}
            onChange={changeStartTime}
          />
        )}
      </form.Field>
      <form.Field name="endsAt">
        {(field) => (
          <DateTimeField
            label="End"
            value={field.state.value}
            error={getFieldError(field)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="location">
        {(field) => <FormInput label="Location" {...bindInput(field)} autoCapitalize="words" />}
      </form.Field>
      <form.Field name="notes">{(field) => <FormInput label="Notes" {...bindInput(field)} multiline />}</form.Field>
    </FormScreenLayout>
  );
}
