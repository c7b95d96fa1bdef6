/** Prints each message and, if there is one, makes the process exit with code 1. */
export function reportErrors(messages: string[]): void {
  for (const message of messages) {
    // Xcode lists a line with this prefix as a build error.
    console.error(`error: ${message}`);
    process.exitCode = 1;
  }
}
