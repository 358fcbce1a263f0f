// Network errors, then PostgreSQL's classes for a lost connection, a deadlock, exhausted
// resources and a shutdown.
const OUTAGE_CODE = /^(?:ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|08|40|53|57)/;
// pg gives its own connection errors no code.
const OUTAGE_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable/;

/** Whether trying again later can cure this error. */
export function isOutage({ code, message, syscall }: NodeJS.ErrnoException): boolean {
  return syscall === 'connect' || OUTAGE_CODE.test(code ?? '') || OUTAGE_MESSAGE.test(message);
}
