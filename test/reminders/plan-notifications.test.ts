import type { ReminderInterval } from '@well/domain/reminders';
import { format } from 'date-fns/format';
import { range, sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import type { WellListItem } from '../../mobile/src/database/types.ts';
import { planNotifications } from '../../mobile/src/features/reminders/plan-notifications.ts';
import { buildWell } from '../support/factories.ts';

const CURRENT_TIME = new Date(2027, 0, 31, 18);

/** Plans a reminder for one well per element of measurementTimes. */
function planWells(measurementTimes: Date[], interval: ReminderInterval = 'monthly') {
  const wellList = measurementTimes.map((time, index) => ({
    well: buildWell({ id: `well-${index}`, name: `Well ${index}` }),
    summary: { lastMeasuredAt: time.toISOString() } as WellListItem['summary'],
  }));
  const reminders = wellList.map(({ well }) => ({ wellId: well.id, interval }));
  return planNotifications(reminders, wellList, CURRENT_TIME);
}

const planFiveWellsPerDay = () =>
  planWells(range(150).map((index) => new Date(2027, 0, 1 + (index % 30))));

it.each([
  ['monthly', '2027-01-15T23:30', ['2027-02-15 10:00', '2027-03-15 10:00']],
  ['monthly', '2027-01-31T08:00', ['2027-02-28 10:00', '2027-03-31 10:00']],
  ['quarterly', '2027-01-15T08:00', ['2027-04-15 10:00', '2027-07-15 10:00']],
  ['quarterly', '2019-03-05T08:00', ['2027-03-05 10:00', '2027-06-05 10:00']],
] as const)(
  'repeats a %s reminder from a measurement at %s',
  (interval, localTime, expectedTimes) => {
    const notifications = planWells([new Date(localTime)], interval).slice(0, 2);

    const times = notifications.map(({ deliveryTime }) => format(deliveryTime, 'yyyy-MM-dd HH:mm'));
    expect(times).toEqual(expectedTimes);
  },
);

it('gives two wells that are due on the same day a notification each', () => {
  const notifications = planWells([CURRENT_TIME, CURRENT_TIME]);

  expect(notifications.slice(0, 2)).toMatchObject([{ wellId: 'well-0' }, { wellId: 'well-1' }]);
});

it('gives three wells that are due on the same day one notification', () => {
  const [notification] = planWells([CURRENT_TIME, CURRENT_TIME, CURRENT_TIME]);

  expect(notification).toEqual({
    title: 'Time to measure 3 wells',
    body: 'Well 0, Well 1 and 1 more',
    deliveryTime: new Date(2027, 1, 28, 10),
  });
});

it('plans 64 notifications for 150 wells', () => {
  expect(planFiveWellsPerDay()).toHaveLength(64);
});

it('includes all of 150 wells in the first month', () => {
  const notifications = planFiveWellsPerDay().filter(
    ({ deliveryTime }) => deliveryTime < new Date(2027, 2, 1),
  );

  expect(sumBy(notifications, ({ title }) => Number(/(\d+) wells/.exec(title)?.[1]))).toBe(150);
});
