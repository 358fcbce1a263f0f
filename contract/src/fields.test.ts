import { expect, test } from 'vitest';

import { instant } from './fields';

test.each(['2027-03-14T11:00:00Z', '2027-03-14T06:00-05:00', '2027-03-14T16:30:00.000+05:30'])(
  '%s is one instant',
  (written) => {
    expect(instant.parse(written)).toBe('2027-03-14T11:00:00.000Z');
  },
);

test.each(['2027-03-14T06:00', '2027-02-30T06:00Z'])('%s names no instant', (written) => {
  expect(instant.safeParse(written).error.issues[0].message).toMatch(/^Use a time such as/);
});
