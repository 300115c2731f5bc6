import fc from 'fast-check';
import { YEAR_MS } from './sync-test-context.ts';

export const DEVICE_INDEXES = [0, 1, 2];

export type Operation =
  | { type: 'insertWell' | 'restart' }
  /** targetIndex selects among the records that the device holds at that time. */
  | { type: 'insertMeasurement' | 'edit' | 'delete' | 'restore'; targetIndex: number }
  | { type: 'setClock'; errorMs: number }
  | { type: 'sync'; choice: 'keep' | 'discard' }
  /** Fails the response, the push response or the storage write with the index failureIndex. */
  | { type: 'loseResponse' | 'losePushResponse' | 'failStorage'; failureIndex: number };

/** One run of the app on one device. */
export type Session = { deviceIndex: number; operations: Operation[] };

const operationArbitrary: fc.Arbitrary<Operation> = fc.oneof(
  { weight: 1, arbitrary: fc.record({ type: fc.constantFrom('insertWell', 'restart') }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constantFrom('insertMeasurement', 'edit', 'delete', 'restore'),
      targetIndex: fc.nat(11),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('setClock'),
      errorMs: fc.constantFrom(0, -YEAR_MS, YEAR_MS),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('sync'), choice: fc.constantFrom('keep', 'discard') }),
  },
  {
    weight: 2,
    arbitrary: fc.oneof(
      fc.record({ type: fc.constantFrom('loseResponse', 'failStorage'), failureIndex: fc.nat(7) }),
      fc.record({ type: fc.constant('losePushResponse'), failureIndex: fc.nat(1) }),
    ),
  },
);

function createSessionsArbitrary(
  deviceIndexes: number[],
  maxLength: number,
): fc.Arbitrary<Session[]> {
  const operations = fc.array(operationArbitrary, { minLength: 1, maxLength: 7 });
  return fc.array(fc.record({ deviceIndex: fc.constantFrom(...deviceIndexes), operations }), {
    minLength: 1,
    maxLength,
  });
}

/** Device 2 is offline for 60 days, which start with offlineSessions and end with a purge. */
export const historyArbitrary = fc.record({
  earlySessions: createSessionsArbitrary(DEVICE_INDEXES, 3),
  offlineSessions: createSessionsArbitrary([0, 1], 2),
  lateSessions: createSessionsArbitrary(DEVICE_INDEXES, 3),
});
