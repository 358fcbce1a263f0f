import type { Paper, Style } from './Paper';

import { sum } from '@cordon/contract/payments/quote';

import { heading, paragraph } from './blocks';
import { inks, MARGIN, WIDTH } from './Paper';

const GUTTER = 8;
const PADDING = 4;
// No table has more than one column that can hold a longer text.
const LONGEST_MEASURED = 300;

/** One line, or a line with quieter ones under it. */
type Cell = string | string[];

interface Layout {
  /** Each column's part of the page's width. */
  shares: number[];
  styles?: Style[];
}

export interface Section {
  /** Each title with its share of the width. The titles repeat on each new page. */
  columns: Record<string, number>;
  /** Said when there are no rows. Without it, the section is then left out. */
  empty?: string;
  /** A row of a long table can be a function, which is called only when its turn comes. */
  rows: ((() => Cell[]) | Cell[])[];
  title: string;
}

export async function table(paper: Paper, { columns, empty, rows, title }: Section): Promise<void> {
  if (rows.length === 0) {
    if (empty) {
      heading(paper, title);
      paragraph(paper, empty);
    }
    return;
  }
  const shares = Object.values(columns);
  const titles = Object.keys(columns).map((name) => name.toUpperCase());
  const drawTitles = (): Promise<void> =>
    drawRow(paper, { shares, styles: shares.map(() => 'label') }, titles);
  heading(paper, title);
  paper.doc.y += PADDING;
  await drawTitles();
  for (const row of rows) {
    await drawRow(paper, { shares }, Array.isArray(row) ? row : row(), drawTitles);
  }
}

/** Labels beside their values. One with no value is left out. */
export async function facts(
  paper: Paper,
  byLabel: Record<string, false | null | string | undefined>,
): Promise<void> {
  paper.doc.y += PADDING;
  for (const [label, value] of Object.entries(byLabel)) {
    if (value) {
      await drawRow(paper, { shares: [1, 4], styles: ['strong'] }, [label, value]);
    }
  }
}

async function drawRow(
  paper: Paper,
  { shares, styles = [] }: Layout,
  row: Cell[],
  onNewPage?: () => Promise<void>,
): Promise<void> {
  const { doc } = paper;
  const edge = (column: number): number =>
    MARGIN + (WIDTH * sum(shares.slice(0, column))) / sum(shares);
  const cells = row.map((cell, column) => {
    const width = edge(column + 1) - edge(column) - GUTTER;
    const lines = [cell]
      .flat()
      .filter(Boolean)
      .map((text, line): [string, Style] => [
        text.replaceAll(/\s+/g, ' '),
        line > 0 ? 'caption' : (styles[column] ?? 'body'),
      ]);
    const runsOn = lines.some(([text]) => text.length > LONGEST_MEASURED);
    const height = runsOn ? 0 : sum(lines.map((line) => paper.measure(...line, width)));
    return { height, lines, runsOn, width, x: edge(column) };
  });
  const height = Math.max(...cells.map((cell) => cell.height));
  if (paper.needRoom(height + 2 * PADDING)) {
    await onNewPage?.();
  }
  const { page, y } = doc;
  // A long text goes last, so that it can run on to other pages after the rest is drawn.
  for (const { lines, width, x } of cells.sort((a, b) => Number(a.runsOn) - Number(b.runsOn))) {
    doc.y = y + PADDING;
    for (const line of lines) {
      await paper.flow(...line, { width, x });
    }
  }
  doc.y = Math.max(doc.y, doc.page === page ? y + PADDING + height : 0) + PADDING;
  doc.rect(MARGIN, doc.y, WIDTH, 0.5).fill(inks.line);
}
