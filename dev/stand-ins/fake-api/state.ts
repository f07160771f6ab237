import {
  pushTopics,
  Refusal,
  type Case,
  type Comment,
  type Deletion,
  type Locale,
  type Notification,
  type Post,
  type Product,
  type Proposal,
  type PushSettings,
  type ReactionKind,
  type Report,
  type Revision,
  type Space,
} from "@isego/contract";
import { randomUUID } from "node:crypto";

interface Row {
  id: string;
  createdAt: string;
}

/** Each holds the ids of the members, posts or Spaces that one member has so chosen. */
export type Choice = "following" | "muted" | "blocked" | "saved" | "mutedPosts" | "joined";

export interface MemberRow extends Row, Record<Choice, Set<string>> {
  email: string;
  password: string | null;
  displayName: string;
  bio: string;
  locale: Locale;
  sworn: boolean;
  suspendedUntil: Date | null;
  product: Product | null;
  deletion: Deletion | null;
  pushSettings: PushSettings;
  reports: Report[];
  /** Nothing in the fake opens a case or notifies. A test puts here what it needs. */
  cases: Case[];
  notifications: Notification[];
}

export interface ItemRow extends Row {
  author: MemberRow;
  /** Null once deleted. */
  text: string | null;
}

export interface PostRow extends ItemRow, Pick<Post, "space" | "editedAt"> {
  revisions: Revision[];
  reactions: Map<MemberRow, ReactionKind | null>;
}

export type CommentRow = ItemRow & Pick<Comment, "postId"> & { ancestors: CommentRow[] };

export type SpaceRow = Row & Pick<Space, "name" | "description"> & { organiser: MemberRow };

export interface ProposalRow
  extends Row, Pick<Proposal, "spaceId" | "title" | "body" | "options" | "closesAt"> {
  author: MemberRow;
  votes: Map<MemberRow, number>;
}

/** Every list is newest first. */
export class FakeState {
  readonly members: MemberRow[] = [];
  readonly posts: PostRow[] = [];
  readonly comments: CommentRow[] = [];
  readonly spaces: SpaceRow[] = [];
  readonly proposals: ProposalRow[] = [];
  readonly sessions = new Map<string, MemberRow>();
  readonly challenges = new Map<string, MemberRow | undefined>();

  addMember(email: string, password: string | null): MemberRow {
    return add(this.members, {
      email,
      password,
      displayName: "",
      bio: "",
      locale: "en",
      sworn: false,
      suspendedUntil: null,
      product: null,
      deletion: null,
      pushSettings: Object.fromEntries(pushTopics.map((topic) => [topic, true])) as PushSettings,
      reports: [],
      cases: [],
      notifications: [],
      following: new Set(),
      muted: new Set(),
      blocked: new Set(),
      saved: new Set(),
      mutedPosts: new Set(),
      joined: new Set(),
    });
  }

  openSession(member: MemberRow): { token: string } {
    const token = randomUUID();
    this.sessions.set(token, member);
    return { token };
  }
}

export function add<Kind extends Row>(rows: Kind[], fields: Omit<Kind, keyof Row>): Kind {
  const row = { ...fields, id: randomUUID(), createdAt: new Date().toISOString() } as Kind;
  rows.unshift(row);
  return row;
}

export function find<Kind extends { id: string }>(rows: Kind[], id: string): Kind {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Refusal("not_found");
  return row;
}

export function inDays(days: number): string {
  return new Date(Date.now() + days * 24 * 60 * 60 * 1000).toISOString();
}
