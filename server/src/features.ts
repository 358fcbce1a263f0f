import type { Feature } from './feature';

import { accounts } from './accounts';
import { audit } from './audit';
import { briefings } from './briefings';
import { chat } from './chat';
import { credentials } from './credentials';
import { details } from './details';
import { duress } from './duress';
import { field } from './field';
import { history } from './history';
import { incidents } from './incidents';
import { jobs } from './jobs';
import { marketplace } from './marketplace';
import { notifications } from './notifications';
import { organizations } from './organizations';
import { payments } from './payments';
import { review } from './review';
import { staffing } from './staffing';
import { upkeep } from './upkeep';

export const features: Feature[] = [
  accounts,
  audit,
  briefings,
  chat,
  credentials,
  details,
  duress,
  field,
  history,
  incidents,
  jobs,
  marketplace,
  notifications,
  organizations,
  payments,
  review,
  staffing,
  upkeep,
];
