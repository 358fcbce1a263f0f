import { pathOf } from '@cordon/contract/call';
import { refusals } from '@cordon/contract/refusals';
import sharp from 'sharp';

import { features } from '../../server/src/features';
import { accessTable } from './accessTable';

export const calls = features.flatMap(({ routes = [] }) => routes.map(({ call }) => call));

export const rows = Object.entries(accessTable).map(
  ([name, [allowed, build = () => ({}), spends]]) => ({
    allowed,
    build,
    call: calls.find(({ method, path }) => `${name} `.startsWith(`${method} ${path} `)),
    name,
    spends,
  }),
);

const speck = sharp({ create: { background: 'gray', channels: 3, height: 16, width: 16 } });
const photo = new Blob([await speck.jpeg().toBuffer()]);

/** `raw` stands in for the JSON of `body`. A refusal that is not properly coded has no `code`. */
export async function send(
  cordon,
  { token },
  call,
  { body = {}, params = {}, query = {}, raw = undefined },
) {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  let content;
  if (call.upload && raw === undefined) {
    content = new FormData();
    Object.entries(body).forEach(([name, value]) => content.set(name, value));
    content.set(call.upload, photo, 'photo.jpg');
  } else if (call.method !== 'GET') {
    content = raw ?? JSON.stringify(body);
    headers['content-type'] = 'application/json';
  }
  const url = `${cordon.url}${pathOf(call, params)}?${new URLSearchParams(query)}`;
  return readAnswer(await fetch(url, { body: content, headers, method: call.method }));
}

export async function readAnswer(response) {
  const { ok, status } = response;
  const text = await response.text();
  const { code, message } = ok ? {} : JSON.parse(text);
  return { code: message && refusals[code]?.[0] === status ? code : undefined, status, text };
}
