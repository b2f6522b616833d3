import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** A frame as the engine prints it: `    at save (address at index.android.bundle:1:2345)`. */
const STACK_LINE_PATTERN =
  /^ {4}at ([\w$.?<> ]+) \((?:address at )?(.+\.(?:bundle|jsbundle|[jt]sx?)):(\d+):(\d+)\)$/;
const ERROR_TYPE_PATTERN = /^[\w.$]*(Error|Exception)$/;

/** Matched by SQLite's fixed texts, because expo-sqlite prints the code's digits only on iOS. */
const SQLITE_CODE_PATTERNS = {
  SQLITE_BUSY: /database is locked/,
  SQLITE_CANTOPEN: /unable to open database file/,
  SQLITE_CONSTRAINT: /constraint failed/,
  SQLITE_CORRUPT: /database disk image is malformed/,
  SQLITE_ERROR: /no such (table|column)|has no column named/,
  SQLITE_FULL: /database or disk is full/,
  SQLITE_IOERR: /disk I\/O error/,
  SQLITE_NOTADB: /file is not a database/,
  SQLITE_READONLY: /attempt to write a readonly database/,
};

/**
 * `error.stack` starts with the message. Sentry's own parser reads a line of it such as
 * "at anchor off Cowes" as a frame, and would send it.
 */
export function parseStackLine(line: string): StackFrame | undefined {
  const match = STACK_LINE_PATTERN.exec(line);
  if (!match) return undefined;
  const [, functionName, filename, lineNumber, columnNumber] = match;
  return {
    function: functionName,
    filename,
    lineno: Number(lineNumber),
    colno: Number(columnNumber),
    in_app: true,
  };
}

/** An allow-list: a field that is not named here never leaves the phone. */
export function pickAllowedFields(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  return {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    contexts: { os: event.contexts?.os },
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

/** Any message can hold user data: Drizzle's quote the parameters, and file errors the trip's name. */
function redactException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_TYPE_PATTERN.test(type) ? type : 'Error',
    value: findSqliteCode(value) ?? '[redacted]',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace,
  };
}

function findSqliteCode(message: string): string | undefined {
  return Object.entries(SQLITE_CODE_PATTERNS).find(([, pattern]) => pattern.test(message))?.[0];
}
