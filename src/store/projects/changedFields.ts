/** The fields of `values` that differ from `record`, so that saving a form overwrites no other device's edit. */
export function selectChangedFields<Values extends object>(record: NoInfer<Values>, values: Values): Partial<Values> {
  const changedFields: Partial<Values> = {};
  for (const field in values) if (values[field] !== record[field]) changedFields[field] = values[field];
  return changedFields;
}
