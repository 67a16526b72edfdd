import { rsvpAnswerSchema, type ChapterEvent } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useOwnRsvp } from '../../hooks/useEvents';
import { RSVP_LABELS } from '../../lib/eventFormatting';
import { SegmentedControl } from '../SegmentedControl';

const ANSWER_OPTIONS = rsvpAnswerSchema.options.map((value) => ({ value, label: RSVP_LABELS[value] }));

type Props = { event: ChapterEvent };

export function RsvpControl({ event }: Props): ReactElement {
  const { answer, saveAnswer } = useOwnRsvp(event);
  return (
    <SegmentedControl
      label={`Your answer to ${event.title}`}
      options={ANSWER_OPTIONS}
      value={answer}
      onChange={saveAnswer}
    />
  );
}
