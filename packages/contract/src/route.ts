import type { z } from "zod";
import type { Access } from "./access";
import { pageOf, pageQuery, type Page } from "./shapes";

/** One API call. Validation, guards, the typed client and OpenAPI all come from this entry. */
export interface Route {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Its one possible parameter is `:id`, a UUID. */
  path: `/${string}`;
  summary: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Takes an `Idempotency-Key` header. */
  idempotent?: true;
  response?: z.ZodType;
  /** Without one, 200 if there is a response and 204 if not. */
  status?: 201 | 202;
}

export type RouteTable = Record<string, Route>;

export const idempotencyHeader = "Idempotency-Key";

export function defineRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

interface ListRoute<Item> {
  method: "get";
  access: "sworn";
  query: typeof pageQuery;
  response: z.ZodType<Page<Item>>;
}

/** What the routes that page through `item`s have in common. */
export function listOf<Item>(item: z.ZodType<Item>): ListRoute<Item> {
  return { method: "get", access: "sworn", query: pageQuery, response: pageOf(item) };
}

export function successStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}

type PathInput<R> = R extends { path: `${string}:id${string}` } ? { id: string } : unknown;
type KeyInput<R> = R extends { idempotent: true } ? { idempotencyKey?: string } : unknown;
type FieldsOf<R> = R extends { query: infer Schema } | { body: infer Schema }
  ? Schema
  : z.ZodUnknown;

/** What a caller gives: the path's id, the query's or body's fields and the key, in one object. */
export type InputOf<R extends Route> = PathInput<R> & KeyInput<R> & z.input<FieldsOf<R>>;

/** The same once it is cleaned and checked: what a handler gets. */
export type CheckedInputOf<R extends Route> = PathInput<R> & KeyInput<R> & z.output<FieldsOf<R>>;

export type AnswerOf<R extends Route> = R extends { response: infer Schema }
  ? z.output<Schema>
  : void;
