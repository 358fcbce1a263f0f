const NETWORK_CODE = /^(?:ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
// A lost connection, a deadlock, exhausted resources, a shutdown or a statement's time limit,
// a transaction's time limit, a standby that has not yet taken over, and a statement that was
// prepared before an upgrade.
const POSTGRES_CODE = /^(?:080..|40...|53...|57...|25P03|25006|0A000)$/;
// pg and ioredis give their own connection errors no code.
const OUTAGE_MESSAGE =
  /Connection (?:terminated|is closed)|timeout (?:expired|exceeded when trying to connect)|not queryable/;

/** Whether trying again later can cure this error. */
export function isOutage({ code = '', message, syscall }: NodeJS.ErrnoException): boolean {
  return (
    syscall === 'connect' ||
    NETWORK_CODE.test(code) ||
    POSTGRES_CODE.test(code) ||
    OUTAGE_MESSAGE.test(message)
  );
}
