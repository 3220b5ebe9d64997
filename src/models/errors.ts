/** An error with a technical `message` and a `userMessage` for the screen. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'UserFacingError';
  }
}

const STORAGE_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

export function getUserMessage(error: unknown): string {
  if (error instanceof UserFacingError) return error.userMessage;
  const message = error instanceof Error ? error.message : String(error);
  if (STORAGE_FULL_PATTERN.test(message))
    return 'This phone is out of storage. Free some space and try again.';
  return `Something went wrong (${message}).`;
}
