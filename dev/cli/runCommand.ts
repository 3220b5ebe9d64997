import { UserFacingError } from '../../src/models/errors';

/** Prints the result of `command` as JSON. On failure, prints the cause and exits with status 1. */
export function runCommand(command: (commandArguments: string[]) => Promise<unknown>): void {
  command(process.argv.slice(2)).then(
    (result) => console.log(JSON.stringify(result)),
    (error: unknown) => {
      console.error(
        error instanceof UserFacingError ? `${error.userMessage} (${error.message})` : String(error),
      );
      process.exitCode = 1;
    },
  );
}
