import { boolean, object, string, type ObjectSchema } from 'yup';
import { timestampSchema } from './field-schemas.ts';
import { MAX_NAME_LENGTH } from './limits.ts';

export const UNIT_SYSTEMS = ['metric', 'us'] as const;
export const FLOW_UNITS = ['m3h', 'lpm', 'gpm'] as const;
export const MAX_CONTACT_LINE_LENGTH = 160;

export type UnitSystem = (typeof UNIT_SYSTEMS)[number];
export type FlowUnit = (typeof FLOW_UNITS)[number];

/** An absent field means that the user has not chosen, and a default applies. */
export type Settings = {
  unitSystem?: UnitSystem;
  defaultFlowUnit?: FlowUnit;
  disclaimerAcceptedAt?: string;
  shareToMap?: boolean;
  reportFirmName?: string;
  reportContactLine?: string;
};

export const settingsSchema: ObjectSchema<Settings> = object({
  unitSystem: string().oneOf(UNIT_SYSTEMS),
  defaultFlowUnit: string().oneOf(FLOW_UNITS),
  disclaimerAcceptedAt: timestampSchema,
  shareToMap: boolean(),
  reportFirmName: string().max(MAX_NAME_LENGTH),
  reportContactLine: string().max(MAX_CONTACT_LINE_LENGTH),
})
  .noUnknown()
  .strict();
