import type { NormStatus } from '@/domain/analysis/calculateBolton';
import type { Tone } from '@/tokens/colors';

import type { Gauge } from './gauge';
import type { Quantity } from './quantity';

export interface Verdict {
  label: string;
  tone: Tone;
  /** Adds an arrow or a check mark to the label. */
  status?: NormStatus;
}

export interface ResultRow {
  label: string;
  value: string;
}

export interface ResultTile {
  label: string;
  quantity: Quantity;
  isFlagged?: boolean;
}

export interface ResultTableRow {
  cells: string[];
  isFlagged?: boolean;
}

export interface ResultTable {
  /** The first column holds labels, and the others numbers. */
  columns: string[];
  /** The width of the first column, relative to each other column. */
  labelColumnWeight: number;
  rows: ResultTableRow[];
  /** The tone of flagged rows on screen. The default is "warning". */
  flagTone?: Tone;
}

/** One card of results, in the user's language. Screens and the PDF draw its parts in this order. */
export interface ResultSection {
  /** The result card and the PDF place a detail after the inputs, and other sections before. */
  isDetail?: boolean;
  title: string;
  verdict?: Verdict;
  /** The section's main number. */
  figure?: Quantity & { caption?: string };
  gauge?: Gauge;
  /** Drawn three to a line. */
  tiles?: ResultTile[];
  rows?: ResultRow[];
  tables?: ResultTable[];
  note?: string;
}

export function createNormVerdict(label: string, status: NormStatus): Verdict {
  return { label, status, tone: status === 'within' ? 'success' : 'warning' };
}
