type FormValues = Record<string, unknown>;

/** Only changed fields are stored. `originals` holds the value that each one had before the user changed it. */
export type FormChanges<Values> = { changes: Partial<Values>; originals: Partial<Values> };

function listChangedFields(baseValues: FormValues, values: FormValues): string[] {
  return Object.keys(values).filter((name) => JSON.stringify(values[name]) !== JSON.stringify(baseValues[name]));
}

function pickFields<Values extends FormValues>(values: Values, fieldNames: string[]): Partial<Values> {
  return Object.fromEntries(fieldNames.map((name) => [name, values[name]])) as Partial<Values>;
}

export function getFormChanges<Values extends FormValues>(baseValues: Values, values: Values): FormChanges<Values> {
  const fieldNames = listChangedFields(baseValues, values);
  return { changes: pickFields(values, fieldNames), originals: pickFields(baseValues, fieldNames) };
}

/** True when the server holds a third value for a changed field: neither its original nor the user's. */
export function hasEditConflict<Values extends FormValues>(
  { changes, originals }: FormChanges<Values>,
  latestValues: Values,
): boolean {
  const fieldsChangedOnServer = listChangedFields(latestValues, originals);
  return listChangedFields(latestValues, changes).some((name) => fieldsChangedOnServer.includes(name));
}
