import type { Selectable } from 'kysely';
import type { Change } from '../../database/change';
import type { Tables } from '../../database/tables';
import type { Person } from '../people';
import type { Case } from '../serveCase';

import { reason } from '@cordon/contract/fields';
import { z } from 'zod';

import { lockMember } from '../../accounts/members';
import { suspendMember } from '../../accounts/standing';
import { notify } from '../../notifications/notify';
import { found, Refusal } from '../../Refusal';
import { countPlaces, readPerson } from '../people';
import { requireRevision, withRevision } from './revision';

/** The reported message alone: the rest of a chat stays its members' own. */
export interface ReportFile {
  author: Person;
  message: Selectable<Tables['messages']>;
  places: number;
  report: Selectable<Tables['messageReports']>;
  reporter: Person;
}

const form = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('close') }),
  withRevision.extend({ decision: z.literal('suspend'), reason }),
]);

export const reportCase: Case<ReportFile, z.output<typeof form>> = {
  kind: 'reports',
  form,
  photoOf: ({ message }) => message.photoId,
  read: readReport,

  async decide(change, id, chosen) {
    const { message, report, reporter } = await readReport(change, id);
    const author = await lockMember(change, message.authorId);
    const { numUpdatedRows } = await change.db
      .updateTable('messageReports')
      .set({ closedAt: change.now })
      .where((where) => where.and({ closedAt: null, id }))
      .executeTakeFirst();
    if (!numUpdatedRows) {
      throw new Refusal('already_decided');
    }
    change.auditMember(author.id, {
      detail: `${reporter.name} reported: ${report.reason}`,
      payload: { decision: chosen.decision, messageId: message.id, reportId: id },
      summary: 'Reported message reviewed',
      type: 'member.report_closed',
    });
    if (chosen.decision === 'suspend') {
      requireRevision(chosen, author.revision);
      await suspendMember(change, author, chosen.reason);
    }
    await notify(change, [reporter.id], {
      body: `A reviewer has read the message from ${author.name}. Thank you for telling us.`,
      kind: 'review',
      subject: { type: 'account' },
      title: 'Your report was reviewed',
    });
    const suspension = chosen.decision === 'suspend' ? ', and they are suspended' : '';
    return { done: `The report on ${author.name} is closed${suspension}.` };
  },
};

async function readReport({ db }: Pick<Change, 'db'>, id: string): Promise<ReportFile> {
  const report = found(
    await db.selectFrom('messageReports').selectAll().where('id', '=', id).executeTakeFirst(),
  );
  const message = await db
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', report.messageId)
    .executeTakeFirstOrThrow();
  return {
    author: await readPerson(db, message.authorId),
    message,
    places: await countPlaces(db, message.authorId),
    report,
    reporter: await readPerson(db, report.reporterId),
  };
}
