/** Runs a script's work, and reports a failure as one message and an exit code. */
export function runCommand(work: () => Promise<unknown>): void {
  work().catch(({ message }: Error) => {
    console.error(message);
    process.exit(1);
  });
}
