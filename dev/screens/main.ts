import { parseArgs } from 'node:util';
import { z } from 'zod';

import { serveBuiltApp } from './serveBuiltApp';
import { walkScreens } from './walkScreens';

const SIZES = {
  phone: { height: 844, width: 390 },
  small: { height: 640, width: 320 },
  tablet: { height: 820, width: 1180 },
};

const option = { type: 'string' } as const;
const { size, text, theme } = z
  .object({
    size: z.enum(['phone', 'small', 'tablet']).default('phone'),
    text: z.coerce.number().min(100).max(300).default(100),
    theme: z.enum(['dark', 'light']).default('dark'),
  })
  .parse(parseArgs({ options: { size: option, text: option, theme: option } }).values);

const folder = `screens/${size}-${theme}-${text}`;
const app = await serveBuiltApp();
await walkScreens(app.url, { ...SIZES[size], textScale: text / 100, theme }, (name, page) =>
  page.screenshot({ path: `${folder}/${name}.png` }),
).finally(app.stop);
console.log(`The pictures are in ${folder}.`);
