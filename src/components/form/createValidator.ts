import { type FormikErrors, getIn, setIn } from 'formik';
import type { z } from 'zod';

/** Adapts `schema` to formik's `validate` option. Each field gets the message of its first issue. */
export function createValidator(schema: z.ZodType) {
  return function validateValues<Values>(values: Values): FormikErrors<Values> {
    let errors: FormikErrors<Values> = {};
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      const path = issue.path.join('.');
      if (getIn(errors, path) === undefined) errors = setIn(errors, path, issue.message);
    }
    return errors;
  };
}
