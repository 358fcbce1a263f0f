import type { Assignment } from '../staffing/assignment';
import type { Job } from './job';

export function assignmentsOf({ roles }: Job): Assignment[] {
  return roles.flatMap(({ assignments = [] }) => assignments);
}
