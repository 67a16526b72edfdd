import { useEffect, useEffectEvent, useState } from 'react';
import { generateUuid } from '../lib/uuid';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

/** Values are JSON. A form keeps its photos under `photos`, so that their files are deleted with the draft. */
type DraftValues = Record<string, unknown> & { photos?: DraftPhoto[] };

/** Only changed fields are stored, so a draft never reverts a field that was edited on another phone. */
type StoredDraft<Values> = { clientId: string; changes: Partial<Values> };

export type DraftForm<Values> = SubmitForm<Values> & { hasDraft: boolean; discardDraft(): void };

type Options<Values> = {
  draftName: string;
  initialValues: Values;
  /** `clientId` is the same for every attempt to submit this draft, across restarts too. */
  onSubmit(values: Values, clientId: string): Promise<void>;
};

function getChanges<Values extends DraftValues>(initialValues: Values, values: Values): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}

/** A form whose unsaved changes are kept on the phone until they are submitted or discarded. */
export function useDraftForm<Values extends DraftValues>({
  draftName,
  initialValues,
  onSubmit,
}: Options<Values>): DraftForm<Values> {
  const { drafts, photoUploader } = useSession();
  const { showToast } = useOverlay();
  // A refetch can change `initialValues` while the form is open; that is no edit by the user.
  const [baseValues] = useState(initialValues);
  const [openedDraft, setOpenedDraft] = useState(
    (): StoredDraft<Values> => drafts.readDraft(draftName) ?? { clientId: generateUuid(), changes: {} },
  );

  function deleteDraft({ photos = [] }: Values): void {
    void drafts.deleteDraft(draftName);
    photoUploader.discardPhotos(photos);
  }

  const submitForm = useSubmitForm<Values>({
    defaultValues: { ...baseValues, ...openedDraft.changes },
    async onSubmit(values) {
      await onSubmit(values, openedDraft.clientId);
      deleteDraft(values);
    },
  });
  const changes = getChanges(baseValues, submitForm.values);
  const hasDraft = Object.keys(changes).length > 0;

  const storeDraft = useEffectEvent(() => {
    const write = hasDraft
      ? drafts.writeDraft(draftName, { clientId: openedDraft.clientId, changes })
      : drafts.deleteDraft(draftName);
    write.catch(() => showToast('Your draft could not be saved on this phone.'));
  });
  useEffect(() => storeDraft(), [submitForm.values]);

  function discardDraft(): void {
    deleteDraft(submitForm.values);
    setOpenedDraft({ clientId: generateUuid(), changes: {} });
    submitForm.form.reset(baseValues);
  }

  return { ...submitForm, hasDraft, discardDraft };
}
