import type { Presence } from '@cordon/contract/audit/coverage';
import type { Paper } from '../../pdf/Paper';
import type { Seat } from '../coverage';
import type { Report } from './gatherReport';

import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  coverageTotals,
  isCovered,
  lengthOf,
  presenceNames,
} from '@cordon/contract/audit/coverage';
import { elapsed } from '@cordon/contract/time';
import { formatDuration } from '@cordon/contract/wording';

import { heading, paragraph } from '../../pdf/blocks';
import { inks, MARGIN, WIDTH } from '../../pdf/Paper';
import { table } from '../../pdf/table';

const BAR_HEIGHT = 16;
const NARROWEST_NAMED = 44;

/** Rounded down, so that only a shift with no gap at all reads 100%. */
export function coveredShare({ seats }: Report): string {
  const stretches = seats.flatMap((seat) => seat.stretches);
  const total = lengthOf(stretches);
  return total
    ? `${Math.floor((1000 * lengthOf(stretches.filter(isCovered))) / total) / 10}%`
    : '–';
}

export async function coverageSection(paper: Paper, report: Report): Promise<void> {
  const { job, seats, when } = report;
  heading(paper, 'Coverage');
  for (const seat of seats) {
    drawSeat(paper, report, seat);
    await letOthersRun();
  }
  const y = paper.doc.y + 3;
  paper.write(when(job.startAt), 'caption', { y });
  paper.write(when(job.endAt), 'caption', { align: 'right', y });
  paragraph(
    paper,
    'Solid green is covered: the seat’s holder was checked in. Hatched red is uncovered, hatched amber is time away from the post, and gray is time that the job has not run. With no check-out, cover is counted to the end that the holder agreed to.',
    'caption',
  );

  const gaps = seats.flatMap(({ name, stretches }) =>
    stretches
      .filter((stretch) => !isCovered(stretch))
      .map(({ from, place, presence, to }) => [
        name,
        when(from),
        when(to),
        formatDuration(elapsed(from, to)),
        [presenceNames[presence], place?.memberName ?? ''],
      ]),
  );
  await table(paper, {
    columns: { Seat: 5, From: 4, To: 4, Length: 3, Why: 5 },
    rows: gaps,
    title: 'Uncovered time',
  });
}

function drawSeat(paper: Paper, { job }: Report, { name, stretches }: Seat): void {
  const { doc } = paper;
  const nameWidth = WIDTH * 0.6;
  doc.y += 8;
  paper.needRoom(paper.measure(name, 'strong', nameWidth) + BAR_HEIGHT + 20);
  const { y } = doc;
  paper.write(coverageTotals(stretches), 'caption', { align: 'right', y: y + 1 });
  paper.write(name, 'strong', { width: nameWidth, y });

  const top = doc.y + 3;
  const scale = WIDTH / elapsed(job.startAt, job.endAt);
  doc.rect(MARGIN, top, WIDTH, BAR_HEIGHT).fill(inks.line);
  for (const { from, place, presence, to } of stretches) {
    const x = MARGIN + elapsed(job.startAt, from) * scale;
    const width = elapsed(from, to) * scale;
    drawStretch(doc, presence, x, top, width);
    if (place && presence === 'on_post' && width > NARROWEST_NAMED) {
      const within = { ellipsis: true, height: 10, width: width - 8, x: x + 5, y: top + 4 };
      paper.write(place.memberName, 'label', { ...within, ink: 'paper' });
    }
  }
  doc.y = top + BAR_HEIGHT;
}

// Hatching tells a gap from cover on a black-and-white copy too.
function drawStretch(
  doc: Paper['doc'],
  presence: Presence,
  x: number,
  y: number,
  width: number,
): void {
  doc.rect(x, y, width, BAR_HEIGHT).fill(presence === 'on_post' ? inks.good : inks.paper);
  if (presence !== 'on_post') {
    doc.save().rect(x, y, width, BAR_HEIGHT).clip().rect(x, y, width, BAR_HEIGHT);
    for (let foot = x - BAR_HEIGHT; foot < x + width; foot += 4) {
      doc.moveTo(foot, y + BAR_HEIGHT).lineTo(foot + BAR_HEIGHT, y);
    }
    doc
      .lineWidth(1.2)
      .stroke(presence === 'away' ? inks.warning : inks.bad)
      .restore();
  }
}
