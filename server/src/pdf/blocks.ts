import type { Ink, Paper, Style } from './Paper';

import { inks, MARGIN, WIDTH } from './Paper';

const GAP = 8;
const PADDING = 10;
// A heading is never left alone at the foot of a page.
const ROOM_FOR_A_SECTION = 100;

export function heading(paper: Paper, title: string): void {
  paper.doc.y += 18;
  paper.needRoom(ROOM_FOR_A_SECTION);
  paper.doc.outline.addItem(title);
  paper.write(title, 'heading');
}

export function paragraph(paper: Paper, text: string, style: Style = 'body'): void {
  paper.doc.y += 6;
  paper.write(text, style);
}

export function callout(
  paper: Paper,
  { text, title, tone }: { text: string; title: string; tone: Ink },
): void {
  const { doc } = paper;
  const inside = { width: WIDTH - 2 * PADDING, x: MARGIN + PADDING };
  const top = doc.y + GAP;
  const height = 2 * PADDING + 13 + paper.measure(text, 'body', inside.width);
  doc.save().roundedRect(MARGIN, top, WIDTH, height, 6).fillOpacity(0.07).lineWidth(0.75);
  doc.fillAndStroke(inks[tone], inks[tone]).restore();
  paper.write(title, 'strong', { ...inside, ink: tone, y: top + PADDING });
  paper.write(text, 'body', { ...inside, y: top + PADDING + 13 });
  doc.y += PADDING;
}

/** A row of tiles, each with one figure over its label. */
export function figures(paper: Paper, byLabel: Record<string, string>): void {
  const { doc } = paper;
  const tiles = Object.entries(byLabel);
  const width = (WIDTH + GAP) / tiles.length - GAP;
  const height = 48;
  const top = doc.y + GAP;
  for (const [index, [label, value]] of tiles.entries()) {
    const left = MARGIN + index * (width + GAP);
    doc.roundedRect(left, top, width, height, 6).fill(inks.wash);
    paper.write(value, 'figure', { x: left + PADDING, y: top + 8 });
    paper.write(label, 'caption', { x: left + PADDING, y: top + 29 });
  }
  doc.y = top + height;
}
