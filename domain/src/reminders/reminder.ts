import { array, object, string } from 'yup';

const REMINDER_INTERVALS = ['monthly', 'quarterly'] as const;

export type ReminderInterval = (typeof REMINDER_INTERVALS)[number];
export type Reminder = { wellId: string; interval: ReminderInterval };

export const remindersSchema = array(
  object({
    wellId: string().required(),
    interval: string().oneOf(REMINDER_INTERVALS).required(),
  }).noUnknown(),
);
