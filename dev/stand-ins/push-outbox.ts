import { randomUUID } from "node:crypto";
import type { PushMessage, PushSender } from "@isego/services";

export interface PushOutbox extends PushSender {
  /** Newest first. */
  read(): PushMessage[];
}

export function createPushOutbox(): PushOutbox {
  const sent: PushMessage[] = [];
  return {
    async send(messages) {
      sent.push(...messages);
      return messages.map(() => ({ ticketId: randomUUID() }));
    },
    readReceipts: async (ticketIds) => new Map(ticketIds.map((id) => [id, "delivered"])),
    read: () => sent.toReversed(),
  };
}
