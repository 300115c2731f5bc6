export const DISCLAIMER_TITLE = 'For information only';

export const DISCLAIMER_TEXT =
  'Levels measured by sound and all diagnoses depend on your phone and on conditions in the well. They can be wrong, and they do not replace an inspection by a well professional.';
