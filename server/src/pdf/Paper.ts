import type { Instant } from '@cordon/contract/time';
import type { Font } from 'fontkit';

import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { create as readFont } from 'fontkit';
import PDFDocument from 'pdfkit';

export const MARGIN = 48;
/** US Letter, less its margins. */
export const WIDTH = 612 - 2 * MARGIN;

export const inks = {
  bad: '#B42318',
  brand: '#0F3460',
  good: '#067647',
  line: '#E0E0E0',
  paper: '#FFFFFF',
  quiet: '#5B677B',
  text: '#141938',
  warning: '#93600B',
  wash: '#F4F5FA',
};
export type Ink = keyof typeof inks;

const REGULAR = loadFace('500Medium');
const BOLD = loadFace('700Bold');

const STYLES = {
  title: [BOLD, 20, 'text'],
  figure: [BOLD, 15, 'text'],
  heading: [BOLD, 12, 'brand'],
  strong: [BOLD, 8.5, 'text'],
  body: [REGULAR, 8.5, 'text'],
  label: [BOLD, 7, 'quiet'],
  caption: [REGULAR, 7.5, 'quiet'],
} as const;
export type Style = keyof typeof STYLES;

interface Placing extends Pick<
  PDFKit.Mixins.TextOptions,
  'align' | 'continued' | 'ellipsis' | 'height' | 'width'
> {
  ink?: Ink;
  x?: number;
  y?: number;
}

/** A PDF being written. All text goes through here, so that no letter is dropped unnoticed. */
export class Paper {
  readonly doc: PDFKit.PDFDocument;
  /** Whether any letter had to be printed as its number. */
  lacksLetters = false;

  constructor(title: string, now: Instant) {
    this.doc = new PDFDocument({
      bufferPages: true,
      info: { CreationDate: new Date(now), Creator: 'Cordon', Title: title },
      lang: 'en-US',
      margins: { bottom: MARGIN + 12, left: MARGIN, right: MARGIN, top: MARGIN },
      size: 'LETTER',
    });
  }

  /** Writes a few words at a time: alerts share the event loop, and one long text can take seconds. */
  async flow(text: string, style: Style, placing: Placing): Promise<void> {
    const pieces = text.match(/.{1,120}(?: |$)|.{120}/gsu) ?? [];
    for (const [index, piece] of pieces.entries()) {
      this.write(piece, style, { ...placing, continued: index < pieces.length - 1 });
      await letOthersRun();
    }
  }

  measure(text: string, style: Style, width = WIDTH): number {
    const [font, size] = STYLES[style];
    return this.doc.font(font, size).heightOfString(this.printable(text), { width });
  }

  /** Turns the page unless this much fits. Returns whether it did. */
  needRoom(height: number): boolean {
    const full = this.doc.y + height > this.doc.page.maxY();
    if (full) {
      this.doc.addPage();
    }
    return full;
  }

  write(text: string, style: Style, placing: Placing = {}): void {
    const [font, size, usualInk] = STYLES[style];
    const { ink = usualInk, x = MARGIN, y = this.doc.y, ...layout } = placing;
    this.doc
      .font(font, size)
      .fillColor(inks[ink])
      .text(this.printable(text), x, y, { width: WIDTH, ...layout });
  }

  private printable(text: string): string {
    return text.replaceAll(/[^\S\n]/g, ' ').replaceAll(/[^\n -~]/gu, (letter) => {
      const code = letter.codePointAt(0) ?? 0;
      if (REGULAR.hasGlyphForCodePoint(code)) {
        return letter;
      }
      this.lacksLetters = true;
      return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
    });
  }
}

// Parsed once, and not for each document. pdfkit takes a parsed font, though its types do not say so.
function loadFace(weight: string): Font & PDFKit.Mixins.PDFFontSource {
  const file = `@expo-google-fonts/montserrat/${weight}/Montserrat_${weight}.ttf`;
  return readFont(readFileSync(createRequire(import.meta.url).resolve(file))) as ReturnType<
    typeof loadFace
  >;
}
