import type { WriteOf } from '../useWrite';

import * as service from '@/data/services/staffing';

import { useJobWrite } from '../useWrite';

export function usePickMember(jobId: string): WriteOf<typeof service.pickMember> {
  return useJobWrite(jobId, service.pickMember, { done: 'Offer sent.' });
}

export function useAnswerAssignment(jobId: string): WriteOf<typeof service.answerAssignment> {
  return useJobWrite(jobId, service.answerAssignment);
}

export function useRelease(jobId: string): WriteOf<typeof service.release> {
  return useJobWrite(jobId, service.release, { inlineErrors: true });
}

export function useConfirmReady(jobId: string): WriteOf<typeof service.confirmReady> {
  return useJobWrite(jobId, service.confirmReady, {
    done: 'The operator knows that you are ready.',
  });
}

export function useOrderBackups(jobId: string): WriteOf<typeof service.orderBackups> {
  return useJobWrite(jobId, service.orderBackups);
}

export function useFindCover(jobId: string): WriteOf<typeof service.findCover> {
  return useJobWrite(jobId, service.findCover);
}
