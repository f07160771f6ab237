export type { Job } from "./job";
export type * from "./mailer";
export type * from "./push-sender";
export type * from "./receipt-verifier";
export type * from "./services";
