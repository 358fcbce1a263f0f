import type { QueryKey, UseMutationResult } from '@tanstack/react-query';
import type { Http } from '@/data/http';

import { useMutation } from '@tanstack/react-query';

import { keys } from '@/data/keys';

import { flashDone, flashFailure } from './flash';
import { useRuntime } from './useRuntime';

interface WriteOptions {
  /** Flashed on success. */
  done?: string;
  /** The caller shows a failure itself, as a form does, so none is flashed. */
  inlineErrors?: boolean;
  /** Read again afterwards, whatever the outcome: a refusal often means that these were stale. */
  refresh?: QueryKey[];
}

export type Write<Result, Input = void> = UseMutationResult<Result, Error, Input>;

/** The mutation that a service function becomes. */
export type WriteOf<Service extends (http: Http, input: never) => unknown> = Write<
  Awaited<ReturnType<Service>>,
  Parameters<Service>[1]
>;

/** For a change to one job, which also moves the lists that it is in. */
export function useJobWrite<Result, Input = void>(
  jobId: string,
  write: (http: Http, input: Input) => Promise<Result>,
  options?: WriteOptions,
): Write<Result, Input> {
  return useWrite(write, { ...options, refresh: [keys.job(jobId), keys.work()] });
}

export function useWrite<Result, Input = void>(
  write: (http: Http, input: Input) => Promise<Result>,
  { done, inlineErrors = false, refresh = [] }: WriteOptions = {},
): Write<Result, Input> {
  const { http, queries } = useRuntime();
  return useMutation<Result, Error, Input>({
    mutationFn: (input: Input) => write(http, input),
    onError: inlineErrors ? undefined : flashFailure,
    onSettled: () => refresh.forEach((queryKey) => void queries.invalidateQueries({ queryKey })),
    onSuccess: done ? () => flashDone(done) : undefined,
  });
}
