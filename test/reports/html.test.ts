import { expect, it } from 'vitest';
import { buildMeasurement, buildWell } from '../support/factories.ts';
import { buildPhoto, buildServiceEvent, createHtml } from './support.ts';

it('escapes every user text', () => {
  const text = '"</style><mark>';
  const html = createHtml({
    well: buildWell({ name: text, clientLabel: text, notes: text }),
    measurements: [buildMeasurement({ note: text })],
    serviceEvents: [buildServiceEvent({ note: text })],
    photos: [buildPhoto({ caption: text })],
    letterhead: { firmName: text, contactLine: text, logoDataUri: `data:image/png,${text}` },
  });
  expect(html).not.toContain('<mark>');
  expect(html).toContain('<h1>&quot;&lt;/style&gt;&lt;mark&gt;</h1>');
});

it('omits an image that is not a data URI', () => {
  expect(createHtml({ letterhead: { logoDataUri: 'logo.png' } })).not.toContain('<img');
});

it('marks a photo whose file is missing', () => {
  expect(createHtml({ photos: [buildPhoto()] })).toContain('This photo was not available');
});

it('repeats the table header every 12 rows for WebKit', () => {
  const measurements = Array.from({ length: 25 }, () => buildMeasurement());
  expect(createHtml({ measurements }, { engine: 'webkit' }).match(/<thead>/g)).toHaveLength(3);
});
