import type { Standing } from "@isego/contract";
import type { Database } from "@isego/database";
import type { Mailer } from "./mailer";
import type { PushSender } from "./push-sender";
import type { Stores } from "./receipt-verifier";

/** The only source of time, for SQL too, so that a test can live 30 days in a second. */
export interface Clock {
  now(): Date;
}

/** Never give it an email, a token, a code, a password or a member's text. */
export interface Log {
  info(event: string, fields?: Record<string, unknown>): void;
  /** Records the error's class and stack but not its message, which may quote private data. */
  error(event: string, error: unknown, fields?: Record<string, unknown>): void;
}

/** All that the rules need from the world. An entry point hands it in. */
export interface Services {
  db: Database;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  pushSender: PushSender;
  stores: Stores;
}

/** The signed-in member behind a call. */
export interface Viewer extends Standing {
  id: string;
  sessionId: string;
}

/** What an action gets once its route's guard has let a member through. */
export interface Call extends Services {
  viewer: Viewer;
}
