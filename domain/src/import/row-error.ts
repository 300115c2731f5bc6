export type RowErrorReason =
  | 'misaligned_cells'
  | 'missing_well'
  | 'missing_date'
  | 'invalid_date'
  | 'invalid_time'
  | 'unknown_time_zone'
  | 'future_date'
  | 'missing_value'
  | 'missing_flow'
  | 'invalid_number'
  | 'unit_mismatch'
  | 'above_casing_top'
  | 'out_of_range'
  | 'unknown_kind'
  | 'unknown_status'
  | 'unknown_confidence';

/** Rejects one row. cellText is the cell that caused it. */
export class RowError extends Error {
  readonly reason: RowErrorReason;
  readonly cellText: string;

  constructor(reason: RowErrorReason, cellText = '') {
    super(`row cannot be imported: ${reason}, received "${cellText}"`);
    this.name = 'RowError';
    this.reason = reason;
    this.cellText = cellText;
  }
}
