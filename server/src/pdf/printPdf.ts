import type { Instant } from '@cordon/contract/time';

import { buffer } from 'node:stream/consumers';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import pLimit from 'p-limit';

import { paragraph } from './blocks';
import { inks, MARGIN, Paper, WIDTH } from './Paper';

// A PDF is held in memory until its pages are numbered.
const inTurn = pLimit(2);

interface Masthead {
  /** On every page. */
  footer: string;
  /** What sort of document this is. */
  kind: string;
  now: Instant;
  subtitle: string;
  title: string;
}

export function printPdf(
  masthead: Masthead,
  compose: (paper: Paper) => Promise<void>,
): Promise<Buffer> {
  return inTurn(async () => {
    const paper = new Paper(`${masthead.kind}: ${masthead.title}`, masthead.now);
    drawMasthead(paper, masthead);
    await compose(paper);
    if (paper.lacksLetters) {
      paragraph(
        paper,
        'A character that this document’s typeface lacks is printed as its Unicode number in brackets. The app shows it as it was written.',
        'caption',
      );
    }
    await drawFooters(paper, masthead.footer);
    paper.doc.end();
    return buffer(paper.doc);
  });
}

function drawMasthead(paper: Paper, { kind, subtitle, title }: Masthead): void {
  const { doc } = paper;
  doc
    .save()
    .translate(MARGIN - 2, MARGIN - 5)
    .scale(0.25);
  doc.path('M74 26.1A34 34 0 1 0 74 69.9').lineWidth(13).lineCap('round').stroke(inks.brand);
  doc.circle(48, 48, 11).fill(inks.text).circle(82, 48, 7.5).fill(inks.good).restore();
  paper.write('Cordon', 'heading', { x: MARGIN + 27, y: MARGIN });
  paper.write(kind.toUpperCase(), 'strong', { align: 'right', ink: 'quiet', y: MARGIN + 2 });
  paper.write(title, 'title', { y: MARGIN + 36 });
  paper.write(subtitle, 'body', { ink: 'quiet', y: doc.y + 3 });
  doc.y += 6;
}

async function drawFooters(paper: Paper, footer: string): Promise<void> {
  const { doc } = paper;
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    doc.switchToPage(page);
    const line = { ellipsis: true, height: 12, y: doc.page.height - MARGIN + 6 };
    paper.write(footer, 'caption', { ...line, width: WIDTH - 80 });
    paper.write(`Page ${page + 1} of ${count}`, 'caption', { ...line, align: 'right' });
    await letOthersRun();
  }
}
