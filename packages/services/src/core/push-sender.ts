/** It passes through third parties, so all that it tells is a generic line and an id. */
export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { notificationId: string };
  /** A crash can send a push twice. With these, iOS and Android show it once. */
  collapseId: string;
  tag: string;
  channelId: string;
  priority: "high";
  sound: "default";
}

/** `dead_token`: forget the token. `retry`: send it again later. `rejected`: give it up. */
export type PushFailure = "dead_token" | "retry" | "rejected";

export type PushTicket = { ticketId: string } | { failure: PushFailure };

export type PushReceipt = "delivered" | PushFailure;

/** Each call takes up to 100 entries, and rejects when the push service can't be asked. */
export interface PushSender {
  /** Gives a ticket for each message, in order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** What became of each ticket. One whose receipt is not ready is left out. */
  readReceipts(ticketIds: string[]): Promise<Map<string, PushReceipt>>;
}
