import type { Outcomes, Roster, ShiftsAnswer, ShiftsOffer } from '@cordon/contract/details/calls';
import type { Read } from '../useRead';
import type { Write, WriteOf } from '../useWrite';

import { counted } from '@cordon/contract/wording';

import { keys } from '@/data/keys';
import * as service from '@/data/services/details';

import { flashDone, flashProblem } from '../flash';
import { useRead } from '../useRead';
import { useWrite } from '../useWrite';

const refresh = [keys.work()];

export function useRoster(id: string): Read<Roster> {
  return useRead(keys.work('roster', id), (http) => service.fetchRoster(http, id));
}

export function usePostDetail(): WriteOf<typeof service.postDetail> {
  return useWrite(service.postDetail, { inlineErrors: true, refresh });
}

export function useOfferShifts(): Write<void, ShiftsOffer> {
  return useWrite(
    async (http, offer) => report(await service.offerShifts(http, offer), 'offered'),
    { refresh },
  );
}

export function useAnswerShifts(): Write<void, ShiftsAnswer> {
  return useWrite(
    async (http, answer) =>
      report(
        await service.answerShifts(http, answer),
        answer.action === 'accept' ? 'accepted' : 'declined',
      ),
    { refresh },
  );
}

export function useFundShifts(): WriteOf<typeof service.fundShifts> {
  return useWrite(service.fundShifts, { inlineErrors: true, refresh });
}

function report({ done, refused }: Outcomes, verb: string): void {
  const summary = `${counted(done, 'shift')} ${verb}.`;
  if (refused[0]) {
    flashProblem(`${summary} ${refused.length} could not be: ${refused[0].message}`);
  } else {
    flashDone(summary);
  }
}
