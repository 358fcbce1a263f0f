import type { ExportFormat } from '@cordon/contract/audit/calls';
import type { FastifyReply } from 'fastify';

import { Readable } from 'node:stream';
import { mediaTypes } from '@cordon/contract/audit/calls';

/** Text is made only as fast as the caller takes it. */
export function sendFile(
  reply: FastifyReply,
  name: string,
  format: ExportFormat,
  content: AsyncIterable<string> | Buffer,
): FastifyReply {
  const whole = Buffer.isBuffer(content);
  return reply
    .type(mediaTypes[format] + (whole ? '' : '; charset=utf-8'))
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .header('x-content-type-options', 'nosniff')
    .send(whole ? content : Readable.from(content, { objectMode: false }));
}
