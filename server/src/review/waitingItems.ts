import type { LicenseType } from '@cordon/contract/credentials/licenses';
import type { Instant } from '@cordon/contract/time';
import type { RawBuilder } from 'kysely';
import type { CaseKind, Tray } from './links';

import { sql } from 'kysely';

export interface WaitingItem {
  detail: null | string;
  id: string;
  kind: CaseKind;
  license: LicenseType | null;
  memberId: string;
  since: Instant;
  tray: Tray;
}

/** All that waits for a reviewer, as one table. */
export function waitingItems(now: Instant): RawBuilder<WaitingItem> {
  return sql`(
    select 'credentials' as kind, 'credentials' as tray, id, member_id, created_at as since,
      type as license, concat_ws(' · ', other_label, jurisdiction, number) as detail
    from credentials where status = 'submitted'

    union all
    select 'members', case when hindrance is null then 'members' else 'unready' end, id, id,
      created_at, null,
      concat_ws(' · ', initcap(role), (select name from organizations where id = org_id), hindrance)
    from members, lateral (select ${hindranceToApproval(now)} as hindrance) as applicant
    where status = 'pending_review'

    union all
    select 'reports', 'reports', report.id, author_id, created_at, null, reason
    from message_reports as report join messages on messages.id = message_id
    where closed_at is null

    union all
    select 'objections', 'objections', payments.id, assignments.member_id, payments.created_at,
      null, objection
    from payments join assignments on assignments.id = assignment_id
    where dispute = 'objected'
  )`;
}

function hindranceToApproval(now: Instant): RawBuilder<null | string> {
  return sql`case
    when 'member.noted' = (
      select type from audit_events
      where trail_id = members.id
        and type in ('member.noted', 'member.edited', 'member.affiliated', 'credential.submitted')
      order by seq desc limit 1
    ) then 'Has not acted on a note'
    when role <> 'contractor' then case when org_id is null then 'No organization' end
    when not exists (
      select from credentials
      where member_id = members.id and status = 'verified' and lapses_at > ${now}
    ) then 'No verified credential'
  end`;
}
