import type { Request } from '@/data/request';
import type { Write } from './useWrite';

import { ApiError } from '@/data/ApiError';

import { useDevice } from './useRuntime';
import { useWrite } from './useWrite';

export interface ServerFile {
  fileName: string;
  mimeType: string;
  request: Request;
}

export function useShareFile(): Write<void, ServerFile> {
  const { files } = useDevice();
  return useWrite(async (http, { request, ...file }: ServerFile) => {
    await files.share({ ...file, ...(await http.locate(request)) }).catch(() => {
      throw new ApiError({
        code: 'download',
        message: 'The file could not be fetched. Try again.',
      });
    });
  });
}
