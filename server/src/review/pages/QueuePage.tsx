import type { ReactElement } from 'react';
import type { Filters } from '../links';
import type { Queue, QueueItem } from '../queue';

import { licenseNames } from '@cordon/contract/credentials/licenses';
import { DAY, elapsed } from '@cordon/contract/time';
import { formatNumber, formatWait } from '@cordon/contract/wording';

import { Keys } from '../components/Frame';
import { ListFrame } from '../components/ListFrame';
import { Choice, Empty, NextPage, Row, SearchForm } from '../components/lists';
import { link, tray as trays } from '../links';
import { useVisit } from '../visit';

const LONG_WAIT = DAY;

const TRAY_NAMES = {
  credentials: { many: 'Credentials', one: 'Credential' },
  members: { many: 'Applications', one: 'Application' },
  objections: { many: 'Objections', one: 'Objection to lowered hours' },
  reports: { many: 'Reports', one: 'Reported message' },
  unready: { many: 'Not ready', one: 'Application' },
};

export function QueuePage(queue: Queue): ReactElement {
  const { license, search, tray } = useVisit().filters;
  const filters = { license, search, tray };
  const hasItems = queue.items.length > 0;
  const start = (
    <a accessKey="n" className="button" href={link('/next', filters)}>
      Start reviewing
    </a>
  );
  return (
    <ListFrame action={hasItems && start} order="Oldest first" title="Queue">
      <SearchForm>
        {tray && <input name="tray" type="hidden" value={tray} />}
        <Choice filter="license" options={licenseNames} />
      </SearchForm>
      <Trays counts={queue.counts} filters={filters} />
      {hasItems ? (
        <ul className="card rows">
          {queue.items.map((item) => (
            <QueueRow filters={filters} item={item} key={item.id} />
          ))}
        </ul>
      ) : (
        <Nothing searched={Boolean(search ?? license)} />
      )}
      <NextPage of={queue} path="" />
      <Keys of={{ N: hasItems && 'Start', K: 'Search' }} />
    </ListFrame>
  );
}

function Trays({ counts, filters }: { filters: Filters } & Pick<Queue, 'counts'>): ReactElement {
  return (
    <nav aria-label="Kinds" className="segments">
      {[undefined, ...trays.options].map((tray) => {
        const total = counts
          .filter((row) => (tray ? row.tray === tray : row.tray !== 'unready'))
          .reduce((sum, { count }) => sum + count, 0);
        const name = tray ? TRAY_NAMES[tray].many : 'All';
        return (
          <a aria-current={tray === filters.tray} href={link('', { ...filters, tray })} key={name}>
            {name} · {formatNumber(total)}
          </a>
        );
      })}
    </nav>
  );
}

function QueueRow({ filters, item }: { filters: Filters; item: QueueItem }): ReactElement {
  const waited = elapsed(item.since, useVisit().now);
  const subject = item.license ? licenseNames[item.license] : TRAY_NAMES[item.tray].one;
  return (
    <Row
      detail={`${subject} · ${item.detail}`}
      href={link(`/${item.kind}/${item.id}`, filters)}
      icon={item.kind}
      title={item.memberName}
    >
      {item.openedBy && <span className="pill">With {item.openedBy}</span>}
      <span className={`pill ${waited < LONG_WAIT ? 'neutral' : 'warning'}`}>
        {formatWait(waited)}
      </span>
    </Row>
  );
}

function Nothing({ searched }: { searched: boolean }): ReactElement {
  return searched ? (
    <Empty
      detail="Anyone already decided is under Members."
      icon="search"
      title="Nothing waiting matches"
    />
  ) : (
    <Empty
      detail="Reload to see whether more has come in."
      icon="good"
      title="Nothing is waiting"
    />
  );
}
