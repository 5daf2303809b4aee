import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const unavailableSqlState = /^(08|53|57P)/;
const socketErrorCode = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
/** pg gives its own connection errors no code. */
const driverMessage = /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** True when a query failed because PostgreSQL is down, restarting or unreachable, and not for what it asked. */
export function isConnectionFailure(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? '';
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL' || unavailableSqlState.test(code);
  return error.syscall === 'connect' || socketErrorCode.test(code) || driverMessage.test(error.message);
}
