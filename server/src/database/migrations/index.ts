import { createAccounts } from './001-accounts';
import { createCredentials } from './002-credentials';
import { createJobs } from './003-jobs';
import { createStaffing } from './004-staffing';
import { createAudit } from './005-audit';
import { createNotifications } from './006-notifications';
import { createMarketplace } from './007-marketplace';
import { createField } from './008-field';
import { createChat } from './009-chat';
import { createPayments } from './010-payments';
import { createPostOrders } from './011-post-orders';
import { createReview } from './012-review';

/** Forward only: a released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': createAccounts,
  '002-credentials': createCredentials,
  '003-jobs': createJobs,
  '004-staffing': createStaffing,
  '005-audit': createAudit,
  '006-notifications': createNotifications,
  '007-marketplace': createMarketplace,
  '008-field': createField,
  '009-chat': createChat,
  '010-payments': createPayments,
  '011-post-orders': createPostOrders,
  '012-review': createReview,
};
