import { postgresError } from "@isego/database";
import type { Log } from "@isego/services";
import winston from "winston";

/** An error without its message, which may quote a query's parameters or a mail's address. */
function describe(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { class: typeof error };
  const { stack = "", message } = error;
  return {
    class: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    constraint: postgresError(error)?.constraint,
    frames: stack.slice(stack.indexOf(message) + message.length).match(/(?<=^ +at ).*/gm),
    cause: error.cause === undefined ? undefined : describe(error.cause),
  };
}

/** Writes one line of JSON for each event. */
export function createLog(
  level: "info" | "error",
  stream: NodeJS.WritableStream = process.stdout,
): Log {
  const logger = winston.createLogger({
    level,
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });
  return {
    info: (event, fields) => logger.info(event, fields),
    error: (event, error, fields) => logger.error(event, { ...fields, error: describe(error) }),
  };
}
