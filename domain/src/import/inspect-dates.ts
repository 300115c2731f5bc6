import { forEachInChunks } from './chunks.ts';
import { DATE_ORDERS, parseDate, splitDateCell } from './date-cell.ts';
import type { DateOrder } from './types.ts';

type Interpretation = { order: DateOrder; date: string };

export type DateOrderQuestion = {
  sampleText: string;
  /** The orders that read at least one cell. date is sampleText in that order, if it is valid. */
  choices: { order: DateOrder; date: string | undefined }[];
  /** Set when exactly one order reads every cell. */
  provenOrder: DateOrder | undefined;
};

function listInterpretations(dateText: string, currentYear: number): Interpretation[] {
  return DATE_ORDERS.flatMap((order) => {
    const date = parseDate(dateText, order, currentYear);
    return date === undefined ? [] : [{ order, date }];
  });
}

/** Returns undefined when no cell depends on the order of day and month. */
export async function inspectDates(
  cells: readonly string[],
  currentYear: number,
): Promise<DateOrderQuestion | undefined> {
  const visitedTexts = new Set<string>();
  const possibleOrders = new Set<DateOrder>();
  let consistentOrders = DATE_ORDERS;
  let sample = { text: '', dateCount: 0 };

  await forEachInChunks(cells, (cell) => {
    const { dateText } = splitDateCell(cell);
    if (visitedTexts.has(dateText)) return;
    visitedTexts.add(dateText);
    if (parseDate(dateText, undefined, currentYear) !== undefined) return;
    const interpretations = listInterpretations(dateText, currentYear);
    if (interpretations.length === 0) return;

    const orders = interpretations.map(({ order }) => order);
    orders.forEach((order) => possibleOrders.add(order));
    consistentOrders = consistentOrders.filter((order) => orders.includes(order));
    const dateCount = new Set(interpretations.map(({ date }) => date)).size;
    if (dateCount > sample.dateCount) sample = { text: dateText, dateCount };
  });

  if (possibleOrders.size === 0) return undefined;
  return {
    sampleText: sample.text,
    choices: DATE_ORDERS.filter((order) => possibleOrders.has(order)).map((order) => ({
      order,
      date: parseDate(sample.text, order, currentYear),
    })),
    provenOrder: consistentOrders.length === 1 ? consistentOrders[0] : undefined,
  };
}
