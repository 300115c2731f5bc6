import { getLocalDate } from '../records/index.ts';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../text/index.ts';
import { createReportContext, type ReportContext, type ReportInput } from './context.ts';
import { REPORT_SECTIONS, type SectionId } from './sections/index.ts';
import type { Fact, Report, ReportSection } from './types.ts';

const DISCLAIMER_SECTION: ReportSection = {
  id: 'disclaimer',
  title: DISCLAIMER_TITLE,
  blocks: [{ type: 'note', text: DISCLAIMER_TEXT }],
};

function listTitleFacts({
  well,
  period,
  evaluatedAt,
  createdAt,
  formatter,
}: ReportContext): Fact[] {
  const { formatDate } = formatter;
  const startText = period.startDate === undefined ? 'All records' : formatDate(period.startDate);
  return [
    ...(well.clientLabel === undefined ? [] : [{ label: 'Client', value: well.clientLabel }]),
    { label: 'Period', value: `${startText} to ${formatDate(evaluatedAt)}` },
    { label: 'Report date', value: formatDate(createdAt) },
  ];
}

/** Omits a section without blocks, and always ends with the disclaimer. */
export function createReport(input: ReportInput, sectionIds: readonly SectionId[]): Report {
  const context = createReportContext(input);
  const sections = REPORT_SECTIONS.filter(({ id }) => sectionIds.includes(id))
    .map(({ id, title, createBlocks }) => ({ id, title, blocks: createBlocks(context) }))
    .filter(({ blocks }) => blocks.length > 0);
  return {
    letterhead: input.letterhead,
    title: 'Well condition report',
    wellName: input.well.name,
    fileName: `${input.well.name} report ${getLocalDate(input.createdAt)}`,
    facts: listTitleFacts(context),
    sections: [...sections, DISCLAIMER_SECTION],
  };
}
