import { connect } from "@isego/database";
import type { Services } from "@isego/services";
import { createLog } from "./log";
import { createSmtpMailer } from "./outside/smtp-mailer";
import type { Settings } from "./settings";

/** The world as the release meets it. The server and the keeper's commands share it. */
export function createRealServices(settings: Settings): Services {
  return {
    db: connect(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE),
    clock: { now: () => new Date() },
    log: createLog("info"),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: {
      send: (messages) => Promise.resolve(messages.map(() => ({ failure: "retry" }))),
      readReceipts: () => Promise.resolve(new Map()),
    },
    stores: { verifiers: new Map() },
  };
}
