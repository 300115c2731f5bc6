import type { RecordContent, Well } from '@well/domain/records';

export type SampleHistory = {
  monthCount: number;
  /** Age of the latest static level. */
  ageDays: number;
  latestLevelM: number;
  seasonalAmplitudeM: number;
  declineMPerYear: number;
  /** Each visit records a static level, the depth, a dynamic level and a yield. */
  serviceVisits: ServiceVisit[];
};

export type ServiceVisit = {
  ageDays: number;
  depthM: number;
  drawdownM: number;
  containerL: number;
  fillTimeS: number;
  note?: string;
};

export type SampleWell = {
  passport: Omit<RecordContent<Well>, 'createdAt'>;
  history?: SampleHistory;
  pumpingTestAgeDays?: number;
};

export const SAMPLE_WELLS: SampleWell[] = [
  {
    passport: {
      name: 'Garden well',
      type: 'private',
      lat: 52.1872,
      lon: 0.1593,
      locationSource: 'gps',
      totalDepthM: 40,
      casingDiameterMm: 150,
      casingTopHeightM: 0.4,
      screenTopM: 34,
      screenBottomM: 39,
      pumpIntakeM: 30,
      pumpRatedFlowM3h: 2.5,
      passportStaticLevelM: 19.8,
      passportDynamicLevelM: 23.8,
      passportFlowM3h: 2.5,
      drilledOn: '2016-05-12',
      airTempC: 10,
      notes: 'Behind the greenhouse. The cap needs a 13 mm spanner.',
    },
    history: {
      monthCount: 36,
      ageDays: 0,
      latestLevelM: 20.02,
      seasonalAmplitudeM: 0.35,
      declineMPerYear: 0,
      serviceVisits: [
        { ageDays: 745, depthM: 39.6, drawdownM: 4, containerL: 20, fillTimeS: 29 },
        { ageDays: 380, depthM: 38.9, drawdownM: 4.05, containerL: 20, fillTimeS: 29.5 },
        {
          ageDays: 4,
          depthM: 37.5,
          drawdownM: 4,
          containerL: 20,
          fillTimeS: 30,
          note: 'Soft silt on the weight.',
        },
      ],
    },
  },
  {
    passport: {
      name: 'North field',
      type: 'industrial',
      clientLabel: 'Hartley Farms',
      lat: 52.2941,
      lon: 0.3127,
      locationSource: 'gps',
      totalDepthM: 96,
      casingDiameterMm: 200,
      casingTopHeightM: 0.6,
      screenTopM: 78,
      screenBottomM: 93,
      pumpIntakeM: 66,
      pumpRatedFlowM3h: 18,
      passportStaticLevelM: 40.8,
      passportDynamicLevelM: 50.3,
      passportFlowM3h: 18,
      drilledOn: '2011-09-27',
      airTempC: 10,
    },
    pumpingTestAgeDays: 12,
    history: {
      monthCount: 48,
      ageDays: 3,
      latestLevelM: 41.7,
      seasonalAmplitudeM: 0.08,
      declineMPerYear: 0.4,
      serviceVisits: [
        { ageDays: 535, depthM: 95.9, drawdownM: 9.5, containerL: 200, fillTimeS: 40 },
        {
          ageDays: 170,
          depthM: 95.7,
          drawdownM: 9.9,
          containerL: 200,
          fillTimeS: 42,
          note: 'Checked with the irrigation line shut.',
        },
      ],
    },
  },
  {
    passport: {
      name: 'Cottage',
      type: 'private',
      clientLabel: 'Maria Novak',
      lat: 52.3518,
      lon: 0.0842,
      locationSource: 'manual',
      totalDepthM: 12,
      casingDiameterMm: 125,
      pumpIntakeM: 9,
      passportStaticLevelM: 4.3,
    },
    history: {
      monthCount: 24,
      ageDays: 27,
      latestLevelM: 4.35,
      seasonalAmplitudeM: 0.2,
      declineMPerYear: 0,
      serviceVisits: [
        { ageDays: 225, depthM: 11.9, drawdownM: 1.3, containerL: 10, fillTimeS: 32 },
      ],
    },
  },
  { passport: { name: 'Barn', type: 'private', clientLabel: 'Hartley Farms', totalDepthM: 55 } },
];
