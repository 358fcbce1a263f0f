import type { AuditEvent } from '@cordon/contract/audit/event';
import type { Page } from '@cordon/contract/paging';
import type { CredentialRow } from '../../credentials/tables';
import type { Person } from '../people';
import type { Case } from '../serveCase';
import type { Visit } from '../visit';
import type { Duplicate } from './duplicatesOf';

import { identity } from '@cordon/contract/accounts/calls';
import { reason } from '@cordon/contract/fields';
import { z } from 'zod';

import { lockMember } from '../../accounts/members';
import * as standing from '../../accounts/standing';
import { credentialsOf } from '../../credentials/credentialsOf';
import { readCursor, toPage } from '../../database/paging';
import { PAGE_SIZE } from '../links';
import { countPlaces, readPerson } from '../people';
import { duplicatesOf } from './duplicatesOf';
import { requireRevision, withRevision } from './revision';

export interface MemberFile {
  credentials: CredentialRow[];
  duplicates: Duplicate[];
  history: Page<Pick<AuditEvent, 'actorName' | 'at' | 'detail' | 'seq' | 'summary'>>;
  member: Person;
  obstacle: string | undefined;
  places: number;
}

const form = z.discriminatedUnion('decision', [
  withRevision.extend({ decision: z.literal(['approve', 'reinstate']) }),
  withRevision.extend({ decision: z.literal('note'), note: reason }),
  withRevision.extend({ decision: z.literal('suspend'), reason }),
  withRevision.extend({ decision: z.literal('rename'), name: identity.shape.name }),
]);

export const memberCase: Case<MemberFile, z.output<typeof form>> = {
  kind: 'members',
  form,

  async read(visit, id) {
    const { db } = visit;
    const member = await readPerson(db, id);
    const credentials = await credentialsOf(db, id);
    return {
      credentials,
      duplicates: await duplicatesOf(db, credentials),
      history: await readHistory(visit, id),
      member,
      obstacle: await standing.obstacleToApproval(visit, member),
      places: await countPlaces(db, id),
    };
  },

  async decide(change, id, chosen) {
    const member = await lockMember(change, id);
    requireRevision(chosen, member.revision);
    switch (chosen.decision) {
      case 'approve':
        await standing.approveMember(change, member);
        return { done: `${member.name} is approved.` };
      case 'note':
        await standing.askForChanges(change, member, chosen.note);
        return { done: `${member.name} has been sent your note.` };
      case 'suspend':
        await standing.suspendMember(change, member, chosen.reason);
        return { done: `${member.name} is suspended.`, stay: true };
      case 'reinstate':
        await standing.reinstateMember(change, member);
        return { done: `${member.name} is reinstated.`, stay: true };
      case 'rename':
        await standing.renameMember(change, member, chosen.name);
        return { done: `The name now reads ${chosen.name}.`, stay: true };
    }
  },
};

async function readHistory({ db, filters }: Visit, id: string): Promise<MemberFile['history']> {
  const before = readCursor(z.int32(), filters.cursor);
  const trail = db.selectFrom('auditEvents').selectAll().where('trailId', '=', id);
  const events = await (before ? trail.where('seq', '<', before) : trail)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(events, PAGE_SIZE, ({ seq }) => seq);
}
