export const RESULT_DISCARD_TEXTS = {
  title: 'Discard this level?',
  message: 'The measured level has not been saved.',
  cancelLabel: 'Keep it',
};

export const TRACKING_DISCARD_TEXTS = {
  title: 'Discard these readings?',
  message: 'The latest level has not been saved, and the plot will be cleared.',
  cancelLabel: 'Keep them',
};
