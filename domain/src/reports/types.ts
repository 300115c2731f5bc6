import type { CrossSectionColors } from '../cross-section/types.ts';
import type { DiagnosisState } from '../diagnostics/index.ts';

export type ReportColors = CrossSectionColors &
  Record<
    | 'background'
    | 'border'
    | 'dynamicSeries'
    | 'yieldSeries'
    | 'ok'
    | 'okContainer'
    | 'watchContainer'
    | 'warning'
    | 'warningContainer',
    string
  >;

export type Letterhead = { firmName?: string; contactLine?: string; logoDataUri?: string };

export type Fact = { label: string; value: string; detail?: string };

export type Status = { state: DiagnosisState; title: string; text: string };

export type TableColumn = { label: string; widthPercent: number; isNumeric?: boolean };

/** note is shown below the cells. */
export type TableRow = { cells: string[]; note?: string };

/** Every string is plain text, except the fields named svg, which never contain user text. */
export type Block =
  | { type: 'heading'; text: string }
  | { type: 'paragraph'; text: string }
  | { type: 'note'; text: string }
  | ({ type: 'status' } & Status)
  | { type: 'overview'; svg: string; facts: Fact[]; checks: Status[] }
  | { type: 'steps'; title: string; steps: { title: string; text: string }[] }
  | { type: 'facts'; facts: Fact[] }
  | ({ type: 'finding'; facts: Fact[]; action?: string; notes: string[] } & Status)
  | { type: 'table'; columns: TableColumn[]; rows: TableRow[] }
  | {
      type: 'chart';
      title: string;
      svg: string;
      /** Replaces svg in the text format. */
      description: string;
      legend: { svg: string; text: string }[];
      notes: string[];
    }
  | { type: 'photos'; photos: { dataUri?: string; date: string; caption?: string }[] };

export type BlockOfType<Type extends Block['type']> = Extract<Block, { type: Type }>;

export type ReportSection = { id: string; title: string; blocks: Block[] };

/** The content of a report in the user's units, independent of the output format. */
export type Report = {
  letterhead: Letterhead;
  title: string;
  wellName: string;
  /** Without an extension. */
  fileName: string;
  facts: Fact[];
  sections: ReportSection[];
};
