import type { Page } from '@cordon/contract/paging';
import type { ReactElement } from 'react';
import type { Person } from '../people';

import { StatusPill } from '../components/blocks';
import { Keys } from '../components/Frame';
import { ListFrame } from '../components/ListFrame';
import { Choice, Empty, NextPage, Row, SearchForm } from '../components/lists';
import { ROLE_NAMES, STANDING_NAMES } from '../components/names';
import { link } from '../links';

export function MembersPage(page: Page<Person>): ReactElement {
  return (
    <ListFrame order="Newest first" title="Members">
      <SearchForm>
        <Choice filter="role" options={ROLE_NAMES} />
        <Choice filter="status" options={STANDING_NAMES} />
      </SearchForm>
      {page.items.length > 0 ? (
        <ul className="card rows">
          {page.items.map(({ email, id, name, organizationName, region, role, status }) => (
            <Row
              detail={`${ROLE_NAMES[role]} · ${organizationName ?? region} · ${email}`}
              href={link(`/members/${id}`)}
              icon="members"
              key={id}
              title={name}
            >
              <StatusPill status={status} />
            </Row>
          ))}
        </ul>
      ) : (
        <Empty
          detail="Try part of a name, or fewer filters."
          icon="search"
          title="No member found"
        />
      )}
      <NextPage of={page} path="/members" />
      <Keys of={{ K: 'Search' }} />
    </ListFrame>
  );
}
