import type { ReactElement } from 'react';

import { emailOf, FEATURED } from '../../sample/cast';
import { SIDES, tellPhones } from './Phones';

export function Accounts(): ReactElement {
  return (
    <section>
      <h2>Sample accounts</h2>
      <p>A button types the address on that phone’s sign-in screen. The code then arrives below.</p>
      <ul>
        {Object.entries(FEATURED).map(([name, part]) => (
          <li key={name}>
            <div>
              <strong>{name}</strong> <small>{part}</small>
              <code>{emailOf(name)}</code>
            </div>
            {SIDES.map((side) => (
              <button
                aria-label={`${name}: ${side}`}
                key={side}
                onClick={() => tellPhones([side], { field: 'Email', text: emailOf(name) })}
              >
                {side}
              </button>
            ))}
          </li>
        ))}
      </ul>
    </section>
  );
}
