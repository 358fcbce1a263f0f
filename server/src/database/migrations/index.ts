import { createAccounts } from './001-accounts';
import { createCredentials } from './002-credentials';
import { createJobs } from './003-jobs';
import { createStaffing } from './004-staffing';
import { createAudit } from './005-audit';
import { createNotifications } from './006-notifications';

/** Forward only: a released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': createAccounts,
  '002-credentials': createCredentials,
  '003-jobs': createJobs,
  '004-staffing': createStaffing,
  '005-audit': createAudit,
  '006-notifications': createNotifications,
};
