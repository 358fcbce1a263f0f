import type { Page } from '@cordon/contract/paging';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { Filters } from '../links';
import type { IconName } from './Icon';

import { link } from '../links';
import { useVisit } from '../visit';
import { Icon } from './Icon';

interface Summary extends PropsWithChildren {
  detail: string;
  icon: IconName;
  title: string;
}

export function Row({
  children,
  detail,
  href,
  icon,
  title,
}: { href: string } & Summary): ReactElement {
  return (
    <li>
      <a className="row" href={href}>
        <span className="disc">
          <Icon name={icon} />
        </span>
        <span className="lines">
          <strong>{title}</strong>
          <small>{detail}</small>
        </span>
        <span className="trailing">{children}</span>
      </a>
    </li>
  );
}

export function Empty({ children, detail, icon, title }: Summary): ReactElement {
  return (
    <div className="card empty">
      <span className="disc">
        <Icon name={icon} />
      </span>
      <h2>{title}</h2>
      <p className="quiet">{detail}</p>
      {children}
    </div>
  );
}

export function NextPage({ of, path }: { of: Page<unknown>; path: string }): ReactNode {
  const { filters } = useVisit();
  return (
    of.nextCursor && (
      <a className="button plain" href={link(path, { ...filters, cursor: of.nextCursor })}>
        Next page
      </a>
    )
  );
}

export function SearchForm({ children }: PropsWithChildren): ReactElement {
  return (
    <form className="search" role="search">
      <input
        accessKey="k"
        aria-label="Search"
        defaultValue={useVisit().filters.search}
        name="search"
        placeholder="Name, email, firm or license number"
        type="search"
      />
      {children}
      <button className="plain">Search</button>
    </form>
  );
}

interface ChoiceProps {
  filter: keyof Filters;
  options: Record<string, string>;
}

export function Choice({ filter, options }: ChoiceProps): ReactElement {
  return (
    <select aria-label={filter} defaultValue={useVisit().filters[filter]} name={filter}>
      {Object.entries({ '': `Any ${filter}`, ...options }).map(([value, name]) => (
        <option key={value} value={value}>
          {name}
        </option>
      ))}
    </select>
  );
}
