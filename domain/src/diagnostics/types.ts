import type { MeasurementKind, Reading, ServiceEvent, Well } from '../records/index.ts';

export type DiagnosedWell = Pick<
  Well,
  | 'totalDepthM'
  | 'pumpIntakeM'
  | 'pumpRatedFlowM3h'
  | 'passportStaticLevelM'
  | 'passportDynamicLevelM'
  | 'passportFlowM3h'
>;

export type DiagnosticInput = {
  well: DiagnosedWell;
  /** In any order. */
  measurements: readonly Reading[];
  serviceEvents?: readonly (Pick<ServiceEvent, 'kind' | 'occurredAt'> & { deleted?: boolean })[];
  evaluatedAt: string;
};

export type Severity = 'ok' | 'watch' | 'warning';
export type DiagnosisState = Severity | 'insufficient_data';

/** A kind of measurement to take, or a field of the well to fill in. */
export type MissingInput = MeasurementKind | 'pumpIntakeM' | 'pumpRatedFlowM3h';

/** What a rule returns. reason selects the explanation, and inputs holds the values used. */
export type RuleResult<Reason extends string, Inputs> = {
  state: DiagnosisState;
  reason: Reason;
  missingInputs?: MissingInput[];
  /** takenAt is the time of the measurement that decided the state. */
  inputs?: Inputs & { takenAt: string };
};
