export * from './descriptions/describe-diagnosis.ts';
export type { Gauge } from './descriptions/description.ts';
export * from './evaluate-diagnostics.ts';
export { compareBySeverity } from './severity.ts';
export type { DiagnosisState, DiagnosticInput, MissingInput } from './types.ts';
