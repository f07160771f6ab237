import { comments, prepared, type Queryable } from "@isego/database";
import { eq } from "drizzle-orm";
import { param } from "../core/sql";

/** Where a comment stands. That never changes, and outlasts its deletion. */
interface Place {
  postId: string;
  path: string[];
}

const find = prepared((db) =>
  db
    .select({ postId: comments.postId, path: comments.path })
    .from(comments)
    .where(eq(comments.id, param.id)),
);

export async function findPlace(db: Queryable, id: string): Promise<Place | undefined> {
  const [place] = await find(db, { id });
  return place;
}
