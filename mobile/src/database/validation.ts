/** The part of a yup schema that the database uses. */
export type Validator<Value> = { validateSync: (value: unknown) => Value };

/** Returns fields without its undefined values, or throws yup's ValidationError. */
export function validateFields<Value>(validator: Validator<Value>, fields: object): Value {
  const definedEntries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return validator.validateSync(Object.fromEntries(definedEntries));
}
