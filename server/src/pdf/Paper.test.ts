import { extractText } from 'unpdf';
import { expect, test } from 'vitest';

import { printPdf } from './printPdf';
import { table } from './table';

async function printed(cell) {
  const masthead = {
    footer: '',
    kind: '',
    now: '2027-03-01T00:00:00.000Z',
    subtitle: '',
    title: '',
  };
  const file = await printPdf(masthead, (paper) =>
    table(paper, { columns: { '': 1 }, rows: [[cell]], title: '' }),
  );
  const { text } = await extractText(new Uint8Array(file), { mergePages: true });
  return text.replaceAll(/^Cordon|Page \d of \d|\s/g, '');
}

test('a letter can be copied even if an earlier document used it only as part of another', async () => {
  expect(await printed('ЙŽğ')).toBe('ЙŽğ');
  expect(await printed('ИZg')).toBe('ИZg');
});

test('a text longer than a page is printed whole, with or without spaces', async () => {
  const text = `${'abcde'.repeat(900)} ${'north door '.repeat(500)}`;
  expect(await printed(text)).toBe(text.replaceAll(' ', ''));
});
