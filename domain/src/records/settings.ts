import { object, string, type ObjectSchema } from 'yup';
import { timestampSchema } from './field-schemas.ts';

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export const FLOW_UNITS = ['m3h', 'lpm', 'gpm'] as const;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type FlowUnit = (typeof FLOW_UNITS)[number];

/** An absent field means that the user has not chosen, and a default applies. */
export type Settings = {
  unitSystem?: UnitSystem;
  defaultFlowUnit?: FlowUnit;
  disclaimerAcceptedAt?: string;
};

export const settingsSchema: ObjectSchema<Settings> = object({
  unitSystem: string().oneOf(UNIT_SYSTEMS),
  defaultFlowUnit: string().oneOf(FLOW_UNITS),
  disclaimerAcceptedAt: timestampSchema,
})
  .noUnknown()
  .strict();
