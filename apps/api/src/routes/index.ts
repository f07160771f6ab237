import { accountHandlers } from "./account";
import { authHandlers } from "./auth";
import { caseHandlers } from "./cases";
import { charterHandlers } from "./charter";
import { commentHandlers } from "./comments";
import { entitlementHandlers } from "./entitlements";
import { healthHandlers } from "./health";
import { memberHandlers } from "./members";
import { notificationHandlers } from "./notifications";
import { postHandlers } from "./posts";
import { proposalHandlers } from "./proposals";
import { reportHandlers } from "./reports";
import { searchHandlers } from "./search";
import { spaceHandlers } from "./spaces";

export const handlers = {
  ...accountHandlers,
  ...authHandlers,
  ...caseHandlers,
  ...charterHandlers,
  ...commentHandlers,
  ...entitlementHandlers,
  ...healthHandlers,
  ...memberHandlers,
  ...notificationHandlers,
  ...postHandlers,
  ...proposalHandlers,
  ...reportHandlers,
  ...searchHandlers,
  ...spaceHandlers,
};
