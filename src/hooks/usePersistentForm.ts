import { type FormikConfig, type FormikValues, useFormik } from 'formik';
import { useEffect, useMemo, useState } from 'react';

import { useWorkspace } from '../store/hooks';
import { readUnsavedValues, writeUnsavedValues } from '../store/tasks/unsavedText';
import { useDiscardConfirmation } from './useDiscardConfirmation';

interface PersistentFormConfig<Values> extends FormikConfig<Values> {
  /** The storage key, which includes the id of the record that the form edits. Read on mount. */
  formId: string;
  /** By default, any change is confirmed. */
  shouldConfirmDiscard?: (changedValues: Partial<Values>) => boolean;
}

function findChangedValues<Values extends FormikValues>(values: Values, initialValues: Values) {
  const entries = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[field]),
  );
  return entries.length === 0 ? undefined : (Object.fromEntries(entries) as Partial<Values>);
}

/**
 * `useFormik` for a screen whose input survives an app kill and is discarded only after a confirmation. Only changed
 * fields are stored, so the others follow `initialValues`. Call `markSaved` before the navigation that follows a save.
 */
export function usePersistentForm<Values extends FormikValues>(config: PersistentFormConfig<Values>) {
  const { preferences } = useWorkspace();
  const [{ formId, initialValues, shouldConfirmDiscard = () => true }] = useState(config);
  const [restoredValues] = useState(() => readUnsavedValues<Partial<Values>>(preferences, formId));
  const form = useFormik({ ...config, initialValues: { ...initialValues, ...restoredValues } });
  const changedValues = useMemo(() => findChangedValues(form.values, initialValues), [form.values, initialValues]);

  useEffect(() => writeUnsavedValues(preferences, formId, changedValues), [preferences, formId, changedValues]);

  const forgetValues = () => writeUnsavedValues(preferences, formId, undefined);
  const allowClosing = useDiscardConfirmation(
    changedValues !== undefined && shouldConfirmDiscard(changedValues),
    forgetValues,
  );

  function markSaved(): void {
    forgetValues();
    allowClosing();
  }
  return { form, markSaved };
}
