import type { TextRule } from "./text/check-text";

export const textRules = {
  post: { min: 1, max: 2000, mentions: true },
  comment: { min: 1, max: 1000, mentions: true },
  displayName: { min: 2, max: 40, oneLine: true },
  bio: { min: 0, max: 300 },
  spaceName: { min: 3, max: 60, oneLine: true },
  spaceDescription: { min: 0, max: 500 },
  proposalTitle: { min: 5, max: 120, oneLine: true },
  proposalBody: { min: 0, max: 5000 },
  proposalOption: { min: 1, max: 120, oneLine: true },
  reportNote: { min: 10, max: 500 },
  statement: { min: 1, max: 500 },
  search: { min: 0, max: 200, oneLine: true },
} as const satisfies Record<string, TextRule>;

const HOUR = 60;
const DAY = 24 * HOUR;

/** Allowances over a rolling window. */
export const quotas = {
  posts: { max: 30, minutes: DAY },
  reports: { max: 10, minutes: DAY },
  comments: { max: 500, minutes: DAY },
  follows: { max: 400, minutes: DAY },
  spaces: { max: 5, minutes: DAY },
  proposals: { max: 20, minutes: DAY },
  receiptChecks: { max: 100, minutes: HOUR },
  codesMailed: { max: 5, minutes: HOUR },
  wrongCodes: { max: 10, minutes: DAY },
  wrongPasswords: { max: 10, minutes: 15 },
  signInCalls: { max: 1000, minutes: 15 },
} as const;
export type QuotaName = keyof typeof quotas;

/** Totals that time doesn't lift. */
export const ceilings = { postEdits: 20, following: 5000, spacesJoined: 500 } as const;
export type CeilingName = keyof typeof ceilings;

export type LimitName = QuotaName | CeilingName;

export const pageSize = { default: 30, max: 100 } as const;
export const passwordLength = { min: 10, max: 200 } as const;
export const maxBodyBytes = 256 * 1024;
export const maxCommentDepth = 2;
