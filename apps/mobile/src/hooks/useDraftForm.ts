import { useEffect, useEffectEvent, useState } from 'react';
import { RequestError } from '../lib/errors';
import { getFormChanges, hasEditConflict, type FormChanges } from '../lib/formChanges';
import { generateUuid } from '../lib/uuid';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { DraftPhoto } from '../types/photos';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

const EDIT_CONFLICT_MESSAGE =
  'Something you edited was also changed on another phone. Save again to keep your version, or discard your draft to see the other one.';

/** Values are JSON. A form keeps its photos under `photos`, so that their files are deleted with the draft. */
type DraftValues = Record<string, unknown> & { photos?: DraftPhoto[] };

type StoredDraft<Values> = FormChanges<Values> & { clientId: string };

export type DraftForm<Values> = SubmitForm<Values> & { hasDraft: boolean; discardDraft(): void };

type Options<Values> = {
  draftName: string;
  /** Read on the first render only. */
  initialValues: Values;
  /**
   * For a form that edits a stored resource, whose cached `initialValues` may be stale. It is called when the form
   * opens and before each submission, and supplies every field that the user has not changed.
   */
  fetchLatestValues?: () => Promise<Values>;
  /** `clientId` is the same for every attempt to submit this draft, across restarts too. */
  onSubmit(values: Values, clientId: string): Promise<void>;
};

function createEmptyDraft<Values>(): StoredDraft<Values> {
  return { clientId: generateUuid(), changes: {}, originals: {} };
}

/** A form whose unsaved changes are kept on the phone until they are submitted or discarded. */
export function useDraftForm<Values extends DraftValues>({
  draftName,
  initialValues,
  fetchLatestValues,
  onSubmit,
}: Options<Values>): DraftForm<Values> {
  const { drafts, photoUploader } = useSession();
  const { showToast } = useOverlay();
  const [savedValues, setSavedValues] = useState(initialValues);
  const [loadedDraft, setLoadedDraft] = useState(
    (): StoredDraft<Values> => drafts.readDraft(draftName) ?? createEmptyDraft(),
  );
  const { clientId } = loadedDraft;
  const baseValues = { ...savedValues, ...loadedDraft.originals };

  const submitForm = useSubmitForm<Values>({
    defaultValues: { ...savedValues, ...loadedDraft.changes },
    async onSubmit(values) {
      await onSubmit(await mergeLatestValues(values), clientId);
      deleteDraft(values);
    },
  });
  const draft = { clientId, ...getFormChanges(baseValues, submitForm.values) };
  const hasDraft = Object.keys(draft.changes).length > 0;

  function resetForm(nextSavedValues: Values, nextDraft: StoredDraft<Values>): void {
    setSavedValues(nextSavedValues);
    setLoadedDraft(nextDraft);
    submitForm.form.reset({ ...nextSavedValues, ...nextDraft.changes });
  }

  async function mergeLatestValues(values: Values): Promise<Values> {
    if (!fetchLatestValues) return values;
    const latestValues = await fetchLatestValues();
    const formChanges = getFormChanges(baseValues, values);
    const mergedValues = { ...latestValues, ...formChanges.changes };
    if (!hasEditConflict(formChanges, latestValues)) return mergedValues;

    // With the latest values as its originals, the draft passes this check on the next submission.
    resetForm(latestValues, { clientId, ...getFormChanges(latestValues, mergedValues) });
    throw new RequestError(409, 'edit_conflict', EDIT_CONFLICT_MESSAGE);
  }

  function deleteDraft({ photos = [] }: Values): void {
    void drafts.deleteDraft(draftName);
    photoUploader.discardPhotos(photos);
  }

  function discardDraft(): void {
    deleteDraft(submitForm.values);
    resetForm(savedValues, createEmptyDraft());
    submitForm.clearErrorMessage();
  }

  const showLatestValues = useEffectEvent((latestValues: Values) => {
    const isStale = JSON.stringify(latestValues) !== JSON.stringify(savedValues);
    if (isStale && !submitForm.isSubmitting) resetForm(latestValues, draft);
  });
  // A failure is ignored, because the form works offline and a submission fetches the values again.
  const refreshValues = useEffectEvent(
    () =>
      void fetchLatestValues?.().then(
        (values) => showLatestValues(values),
        () => undefined,
      ),
  );
  useEffect(() => refreshValues(), []);

  const storeDraft = useEffectEvent(() => {
    const write = hasDraft ? drafts.writeDraft(draftName, draft) : drafts.deleteDraft(draftName);
    write.catch(() => showToast('Your draft could not be saved on this phone.'));
  });
  useEffect(() => storeDraft(), [submitForm.values, loadedDraft]);

  return { ...submitForm, hasDraft, discardDraft };
}
