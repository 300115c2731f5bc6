/** Makes setValue behave like typed input. */
export const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };
