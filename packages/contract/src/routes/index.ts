import type { AnswerOf, CheckedInputOf, InputOf } from "../route";
import { accountRoutes } from "./account";
import { authRoutes } from "./auth";
import { caseRoutes } from "./cases";
import { charterRoutes } from "./charter";
import { commentRoutes } from "./comments";
import { entitlementRoutes } from "./entitlements";
import { healthRoutes } from "./health";
import { memberRoutes } from "./members";
import { notificationRoutes } from "./notifications";
import { postRoutes } from "./posts";
import { proposalRoutes } from "./proposals";
import { reportRoutes } from "./reports";
import { searchRoutes } from "./search";
import { spaceRoutes } from "./spaces";

export const routes = {
  ...accountRoutes,
  ...authRoutes,
  ...caseRoutes,
  ...charterRoutes,
  ...commentRoutes,
  ...entitlementRoutes,
  ...healthRoutes,
  ...memberRoutes,
  ...notificationRoutes,
  ...postRoutes,
  ...proposalRoutes,
  ...reportRoutes,
  ...searchRoutes,
  ...spaceRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export type Input<Name extends RouteName> = InputOf<Routes[Name]>;
export type CheckedInput<Name extends RouteName> = CheckedInputOf<Routes[Name]>;
export type Answer<Name extends RouteName> = AnswerOf<Routes[Name]>;
