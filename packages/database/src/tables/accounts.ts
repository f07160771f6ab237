import { pgTable, text } from "drizzle-orm/pg-core";
import { primaryId } from "../columns";

/** How a member signs in, apart from all that other members may read. */
export const accounts = pgTable("accounts", {
  id: primaryId(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});
