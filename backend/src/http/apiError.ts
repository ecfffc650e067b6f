import type { ErrorBody, ErrorCode } from '@plotling/core/contracts/errors';

/** An expected failure, sent to the client with the HTTP status of its code. */
export class ApiError extends Error {
  readonly body: ErrorBody;

  constructor(
    code: ErrorCode,
    message: string,
    { cause, ...details }: Pick<ErrorBody, 'gate' | 'reason'> & ErrorOptions = {},
  ) {
    super(message, { cause });
    this.body = { code, message, ...details };
  }
}

/** Returns `record`, or throws `not_found`. Another user's record is reported like a missing one. */
export function requireRecord<Row>(record: Row | undefined, recordName: string, id: string): Row {
  if (record === undefined) throw new ApiError('not_found', `${recordName} ${id} does not exist`);
  return record;
}
