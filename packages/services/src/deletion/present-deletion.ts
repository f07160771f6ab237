import type { Deletion } from "@isego/contract";
import type { deletionRequests } from "@isego/database";

export function presentDeletion(request: typeof deletionRequests.$inferSelect): Deletion {
  return {
    state: request.state,
    requestedAt: request.requestedAt.toISOString(),
    completesAt: request.completesAt.toISOString(),
    eraseContent: request.eraseContent,
  };
}
