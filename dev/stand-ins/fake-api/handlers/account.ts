import {
  deletionDays,
  products,
  Refusal,
  type accountRoutes,
  type charterRoutes,
  type Entitlement,
  type entitlementRoutes,
  type Me,
} from "@isego/contract";
import type { Call, Handlers } from "../call";
import { charter } from "../charter";
import { inDays } from "../state";
import { authorView } from "../views";

function getEntitlement({ viewer: { id, product } }: Call): Entitlement {
  return {
    product,
    active: product !== null,
    expiresAt: product === "yearly" ? inDays(365) : null,
    storeTransactionId: product && id,
    willRenew: product ? false : null,
  };
}

function getMe(call: Call): Me {
  const { email, bio, locale, createdAt, deletion, product, sworn, suspendedUntil } = call.viewer;
  const status = deletion ? "deletion_pending" : "active";
  return {
    ...authorView(call.viewer),
    email,
    bio,
    locale,
    createdAt,
    deletion,
    citizenSource: product ?? "none",
    citizenUntil: getEntitlement(call).expiresAt,
    status: suspendedUntil ? "suspended" : status,
    suspendedUntil: suspendedUntil?.toISOString() ?? null,
    oathRequired: !sworn,
  };
}

export const account: Handlers<
  typeof accountRoutes & typeof charterRoutes & typeof entitlementRoutes
> = {
  getMe,
  updateMe(call, changes) {
    Object.assign(call.viewer, changes);
    return getMe(call);
  },
  requestDeletion: ({ viewer }, { eraseContent = false }) =>
    (viewer.deletion ??= {
      state: "pending",
      requestedAt: inDays(0),
      completesAt: inDays(deletionDays),
      eraseContent,
    }),
  cancelDeletion({ viewer }) {
    const { deletion } = viewer;
    if (!deletion) throw new Refusal("not_found");
    viewer.deletion = null;
    return { ...deletion, state: "cancelled" };
  },
  exportData: (call) => ({ account: getMe(call) }),

  getCharter: () => charter,
  swearOath(call, { signedName }) {
    call.viewer.sworn = true;
    call.viewer.displayName ||= signedName;
    return getMe(call);
  },

  getEntitlement,
  // Here a receipt is the name of its product.
  claimEntitlement(call, { receipt }) {
    const product = products.find((name) => name === receipt);
    if (!product) throw new Refusal("invalid_receipt");
    call.viewer.product = product;
    return getEntitlement(call);
  },
};
