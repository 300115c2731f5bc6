import { createFormatter } from '@well/domain/units';
import { describe, expect, it } from 'vitest';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import { buildPhoto, buildServiceEvent, createText } from './support.ts';

const HEALTHY_LOG = {
  well: buildWell({
    pumpIntakeM: 30,
    pumpRatedFlowM3h: 3,
    passportStaticLevelM: 12.5,
    passportDynamicLevelM: 16.5,
    passportFlowM3h: 3,
  }),
  measurements: [
    buildMeasurement({ takenAt: '2026-01-10T10:00:00Z' }),
    buildMeasurement({ takenAt: '2026-02-10T10:00:00Z' }),
    buildMeasurement({ takenAt: '2026-03-10T10:00:00Z' }),
    buildMeasurement({ takenAt: '2026-03-10T11:00:00Z', kind: 'yield', flowM3h: 3, valueM: 16.5 }),
    buildMeasurement({ takenAt: '2026-03-10T12:00:00Z', kind: 'depth', valueM: 40 }),
  ],
};

function buildLogWithDepth(valueM: number) {
  const depth = buildMeasurement({ takenAt: '2026-06-01T10:00:00Z', kind: 'depth', valueM });
  return { ...HEALTHY_LOG, measurements: [...HEALTHY_LOG.measurements, depth] };
}

describe('summary', () => {
  it.each([
    ['No check found a problem', HEALTHY_LOG],
    ['This well needs attention', buildLogWithDepth(37)],
    ['This well should be watched', buildLogWithDepth(39.1)],
    ['This well is only partly assessed', { ...HEALTHY_LOG, well: buildWell() }],
    ['This well needs new measurements', { ...HEALTHY_LOG, createdAt: '2027-06-15T12:00:00Z' }],
    ['Not enough data to assess this well', {}],
  ])('has the headline "%s"', (headline, input) => {
    expect(createText(input)).toContain(headline);
  });

  it('lists a warning before missing inputs', () => {
    const text = createText({ ...buildLogWithDepth(37), well: buildWell() });
    expect(text).toMatch(/Recommended actions\n1\. Siltation\..*\n2\. Filter clogging\./);
  });
});

describe('period', () => {
  const pastInput = { ...buildLogWithDepth(37), period: { endDate: '2026-03-31' } };

  it('names a past end date as the date of the diagnoses', () => {
    expect(createText(pastInput, ['diagnoses'])).toContain(
      'Diagnoses as of 31 Mar 2026, the end of the period.',
    );
  });

  it('ignores readings after the end date', () => {
    expect(createText(pastInput)).toContain('Siltation: OK');
  });

  it('diagnoses from readings before the start date', () => {
    const text = createText({ ...buildLogWithDepth(37), period: { startDate: '2026-06-10' } });
    expect(text).toContain('Siltation: Warning');
    expect(text).toContain('Readings from before the period also count.');
  });

  it('does not report a later deepening as siltation', () => {
    const text = createText({
      ...pastInput,
      well: buildWell({ totalDepthM: 60 }),
      serviceEvents: [buildServiceEvent({ kind: 'deepening' })],
    });
    expect(text).toContain('Siltation: Needs data');
  });

  it('includes both end dates in the time zone of the site', () => {
    const measurements = [
      '2026-02-28T23:59:00-10:00',
      '2026-03-01T00:00:00+12:00',
      '2026-03-31T23:59:00-10:00',
      '2026-04-01T00:00:00+12:00',
    ].map((takenAt) => buildMeasurement({ takenAt }));
    const text = createText({
      measurements,
      period: { startDate: '2026-03-01', endDate: '2026-03-31' },
    });
    expect(text.match(/^.*(?= \| Static level)/gm)).toEqual([
      '1 Mar 2026, 00:00',
      '31 Mar 2026, 23:59',
    ]);
  });
});

describe('sections', () => {
  const well = buildWell({ lat: 52.1234, lon: 13.5678 });

  it('states the method, confidence and qualifiers of a reading', () => {
    const measurements = [
      buildMeasurement({ method: 'acoustic', confidence: 'low', turbid: true }),
    ];
    expect(createText({ measurements })).toContain(
      '1 Jun 2026, 10:00 | Static level | 12.50 m | By sound | Low | Cloudy',
    );
  });

  it('uses the units of the formatter throughout', () => {
    const formatter = createFormatter(
      { unitSystem: 'us', flowUnit: 'gpm' },
      { regionCode: 'US', decimalSeparator: '.' },
    );
    const text = createText({ ...HEALTHY_LOG, formatter });
    expect(text).toContain('41.01 ft');
    expect(text).not.toMatch(/\d m\b/);
  });

  it('omits coordinates by default', () => {
    expect(createText({ well })).not.toContain('52.1234');
  });

  it('includes coordinates on request', () => {
    expect(createText({ well }, ['coordinates'])).toContain('Latitude: 52.1234');
  });

  it('keeps the disclaimer whatever the selection', () => {
    expect(createText({}, ['passport'])).toContain('do not replace an inspection');
  });

  it('keeps the latest 12 photos and states the omission', () => {
    const photos = Array.from({ length: 13 }, (_, index) =>
      buildPhoto({ caption: `View ${index}` }),
    );
    const text = createText({ photos });
    expect(text).toContain('The latest 12 of 13 photos');
    expect(text).not.toContain('View 0');
  });
});
