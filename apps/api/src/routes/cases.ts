import type { caseRoutes } from "@isego/contract";
import {
  castVerdict,
  getCase,
  giveStatement,
  listJuryCases,
  listMyCases,
} from "@isego/services/cases";
import type { Handlers } from "../http/bind-routes";

export const caseHandlers: Handlers<typeof caseRoutes> = {
  castVerdict,
  getCase,
  giveStatement,
  listJuryCases,
  listMyCases,
};
