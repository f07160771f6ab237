import type { Log, PushFailure, PushMessage, PushSender, PushTicket } from "@isego/services";
import { Expo, type ExpoPushErrorReceipt } from "expo-server-sdk";
import { Agent } from "undici";

interface ExpoPushOptions {
  log: Log;
  /** Needed once the Expo project has enhanced push security turned on. */
  accessToken?: string;
  timeoutMs?: number;
}

const failures: Record<string, PushFailure> = {
  DeviceNotRegistered: "dead_token",
  MessageRateExceeded: "retry",
  ExpoError: "retry",
  ProviderError: "retry",
};

const mixesProjects = (error: unknown): boolean =>
  error instanceof Error && "code" in error && error.code === "PUSH_TOO_MANY_EXPERIENCE_IDS";

export function createExpoPushSender({
  log,
  accessToken,
  timeoutMs = 10_000,
}: ExpoPushOptions): PushSender {
  const httpAgent = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  const expo = new Expo({ accessToken, httpAgent });

  function noteFailure({ details }: ExpoPushErrorReceipt): PushFailure {
    const reason = details?.error ?? "Unknown";
    log.info("push not delivered", { reason });
    return failures[reason] ?? "rejected";
  }

  async function send(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      const tickets = await expo.sendPushNotificationsAsync(messages);
      return tickets.map((ticket) =>
        ticket.status === "ok" ? { ticketId: ticket.id } : { failure: noteFailure(ticket) },
      );
    } catch (error) {
      if (!mixesProjects(error) || messages.length === 1) throw error;
      // One token of another app fails a whole batch. Halving it sets that token apart.
      const middle = Math.ceil(messages.length / 2);
      const halves = [messages.slice(0, middle), messages.slice(middle)];
      return (await Promise.all(halves.map(sendHalf))).flat();
    }
  }

  /** Never rejects, or the other half would be sent twice. */
  function sendHalf(messages: PushMessage[]): Promise<PushTicket[]> {
    return send(messages).catch((error: unknown) => {
      log.error("push service failed", error);
      return messages.map(() => ({ failure: "retry" }));
    });
  }

  return {
    send,
    async readReceipts(ticketIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(ticketIds);
      return new Map(
        Object.entries(receipts).map(([id, receipt]) => [
          id,
          receipt.status === "ok" ? "delivered" : noteFailure(receipt),
        ]),
      );
    },
  };
}
