import { string } from 'yup';

const WELL_ORDERS = ['severity', 'lastMeasured', 'name'] as const;

/** The sort order of the well list. */
export type WellOrder = (typeof WELL_ORDERS)[number];

export const wellOrderSchema = string().oneOf(WELL_ORDERS);
