import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { PreparedPhoto } from './preparePhoto';

import { validate } from '../http/validate';
import { invalidField, Refusal } from '../Refusal';
import { preparePhoto } from './preparePhoto';

const MAX_PHOTO_BYTES = 25 * 1024 * 1024;
const LIMITS = { fields: 20, fieldSize: 16 * 1024, files: 1, fileSize: MAX_PHOTO_BYTES };
const MAX_REQUEST_BYTES = MAX_PHOTO_BYTES + LIMITS.fields * LIMITS.fieldSize;
const MAX_BYTES_IN_MEMORY = 4 * MAX_REQUEST_BYTES;

let bytesInMemory = 0;

export async function readUpload<Fields>(
  request: FastifyRequest,
  call: { body: z.ZodType<Fields>; upload: string },
): Promise<{ fields: Fields; photo: PreparedPhoto }> {
  if (!request.isMultipart()) {
    throw new Refusal('unsupported_type', 'Send this as multipart form data.');
  }
  if (Number(request.headers['content-length']) > MAX_REQUEST_BYTES) {
    throw new Refusal('photo_too_large');
  }
  const chunks: Buffer[] = [];
  try {
    const { hasFile, typed } = await readParts(request, call.upload, chunks);
    const fields = validate(call.body, typed);
    if (!hasFile) {
      throw invalidField(call.upload, 'Add a photo.');
    }
    return { fields, photo: await preparePhoto(Buffer.concat(chunks)) };
  } finally {
    chunks.forEach((chunk) => (bytesInMemory -= chunk.length));
  }
}

async function readParts(
  request: FastifyRequest,
  fileField: string,
  chunks: Buffer[],
): Promise<{ hasFile: boolean; typed: Record<string, unknown> }> {
  const typed: Record<string, unknown> = {};
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      if (part.type === 'field') {
        typed[part.fieldname] = part.value;
        continue;
      }
      hasFile = part.fieldname === fileField;
      part.file.once('limit', () => part.file.destroy(new Refusal('photo_too_large')));
      for await (const chunk of part.file as AsyncIterable<Buffer>) {
        chunks.push(chunk);
        bytesInMemory += chunk.length;
        if (bytesInMemory > MAX_BYTES_IN_MEMORY) {
          throw new Refusal('try_again');
        }
      }
    }
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : new Refusal('invalid', 'The upload is malformed, or was cut off.');
  }
  return { hasFile, typed };
}
