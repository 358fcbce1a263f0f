import type { Paper, Style } from './Paper';

import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sum } from '@cordon/contract/payments/quote';

import { heading, paragraph } from './blocks';
import { inks, MARGIN, WIDTH } from './Paper';

const GUTTER = 8;
const PADDING = 4;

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
  const drawTitles = (): void =>
    drawRow(paper, { shares, styles: shares.map(() => 'label') }, titles);
  heading(paper, title);
  paper.doc.y += PADDING;
  drawTitles();
  for (const row of rows) {
    drawRow(paper, { shares }, Array.isArray(row) ? row : row(), drawTitles);
    await letOthersRun();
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
      drawRow(paper, { shares: [1, 4], styles: ['strong'] }, [label, value]);
      await letOthersRun();
    }
  }
}

function drawRow(
  paper: Paper,
  { shares, styles = [] }: Layout,
  row: Cell[],
  onNewPage?: () => void,
): void {
  const { doc } = paper;
  const edge = (column: number): number =>
    MARGIN + (WIDTH * sum(shares.slice(0, column))) / sum(shares);
  const cells = row.map((cell, column) => {
    const width = edge(column + 1) - edge(column) - GUTTER;
    const lines = [cell]
      .flat()
      .filter(Boolean)
      .map(
        (text, line) =>
          ({
            style: line > 0 ? 'caption' : (styles[column] ?? 'body'),
            text: text.replaceAll(/\s+/g, ' '),
          }) as const,
      );
    const height = sum(lines.map(({ style, text }) => paper.measure(text, style, width)));
    return { height, lines, width, x: edge(column) };
  });
  const height = Math.max(...cells.map((cell) => cell.height));
  if (paper.needRoom(height + 2 * PADDING)) {
    onNewPage?.();
  }
  const top = doc.y + PADDING;
  // A cell longer than a page goes last, so that it runs on after the others are drawn.
  const runsOn = top + height > doc.page.maxY();
  for (const { lines, width, x } of runsOn ? cells.sort((a, b) => a.height - b.height) : cells) {
    doc.y = top;
    lines.forEach(({ style, text }) => paper.write(text, style, { width, x }));
  }
  doc.y = (runsOn ? doc.y : top + height) + PADDING;
  doc.rect(MARGIN, doc.y, WIDTH, 0.5).fill(inks.line);
}
