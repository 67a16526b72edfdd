import assert from 'node:assert/strict';

/** Compares only the fields that `expected` names. */
export function assertFields(actual: Record<string, unknown>, expected: Record<string, unknown>) {
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((name) => [name, actual[name]])), expected);
}
