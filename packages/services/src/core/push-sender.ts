/** It passes through third parties, so it holds a generic line and an id, and nothing else. */
export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: { notificationId: string };
}

/** `dead_token`: forget the token. `retry`: send it again later. `rejected`: give it up. */
export type PushFailure = "dead_token" | "retry" | "rejected";

export type PushTicket = { ticketId: string } | { failure: PushFailure };

export interface PushSender {
  /** Takes up to 100 messages and gives a ticket for each, in order. */
  send(messages: PushMessage[]): Promise<PushTicket[]>;
  /** What became of each ticket. One whose receipt is not ready is left out. */
  readReceipts(ticketIds: string[]): Promise<Map<string, "delivered" | PushFailure>>;
}
