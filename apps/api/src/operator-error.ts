import { isOutage, postgresError } from "@isego/database";
import { CharterError } from "@isego/services/charter";

/** A fault that the operator can mend. Its message says how, and needs no stack. */
export class OperatorError extends Error {}

function explain(error: unknown): unknown {
  if (error instanceof OperatorError || error instanceof CharterError) return error.message;
  if (!(error instanceof Error)) return error;
  if ("syscall" in error && error.syscall === "listen") {
    return `HOST and PORT can't be used: ${error.message}`;
  }
  if (!isOutage(error) && !postgresError(error)) return error;
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : (error.cause ?? error);
  return `The database at DATABASE_URL can't be used: ${(cause as Error).message}`;
}

/** Ends a command that could not do its work, in plain words where we know the cause. */
export function exitWith(error: unknown): never {
  console.error(explain(error));
  process.exit(1);
}
