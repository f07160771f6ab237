import { connect } from "@isego/database";
import type { Clock, Services } from "@isego/services";
import { createLog } from "./log";
import { createExpoPushSender } from "./outside/expo-push";
import { createSmtpMailer } from "./outside/smtp-mailer";
import { createStores } from "./outside/stores";
import type { Settings } from "./settings";

export const systemClock: Clock = { now: () => new Date() };

/** The world as the release meets it. The server and the keeper's commands share it. */
export function createRealServices(settings: Settings): Services {
  const log = createLog("info");
  return {
    db: connect(settings.DATABASE_URL, { size: settings.DATABASE_POOL_SIZE }),
    clock: systemClock,
    log,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushSender: createExpoPushSender({ log, accessToken: settings.EXPO_ACCESS_TOKEN }),
    stores: createStores(settings, fetch),
  };
}
