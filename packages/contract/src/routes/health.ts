import { defineRoutes } from "../route";

export const healthRoutes = defineRoutes({
  checkHealth: { method: "get", path: "/health", summary: "The process is up", access: "anyone" },
  checkReady: { method: "get", path: "/ready", summary: "The database answers", access: "anyone" },
});
