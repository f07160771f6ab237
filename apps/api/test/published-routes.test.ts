import { routes } from "@isego/contract";
import { expect, it } from "vitest";

// Installed apps call these paths. The other tests take paths from the contract, so they would
// still pass after a rename.
const publishedPaths = {
  get: `/health /ready /charter /me /feed /discover /members/:id/posts /spaces/:id/posts /me/saved
    /posts/:id /posts/:id/revisions /posts/:id/comments /comments/:id /comments/:id/replies
    /members/:id /members/:id/comments /members/:id/followers /members/:id/following
    /search/posts /search/members /search/spaces /me/reports /me/cases /jury/cases /cases/:id
    /spaces /spaces/:id /spaces/:id/proposals /proposals/:id
    /me/entitlement /notifications /me/badges /me/export`,
  post: `/auth/signup /auth/code /auth/verify /auth/signin /auth/signout /me/oath
    /posts /posts/:id/comments /reports /cases/:id/vote /cases/:id/statement
    /spaces /spaces/:id/proposals /me/entitlement /me/deletion`,
  patch: "/me /posts/:id /spaces/:id",
  put: `/posts/:id/reaction /posts/:id/save /posts/:id/mute /spaces/:id/membership
    /members/:id/follow /members/:id/mute /members/:id/block /proposals/:id/vote`,
  delete: `/posts/:id /posts/:id/save /posts/:id/mute /comments/:id /spaces/:id/membership
    /members/:id/follow /members/:id/mute /members/:id/block /me/deletion`,
};

it.each(Object.entries(publishedPaths))("keeps every published %s path", (method, paths) => {
  const declaredPaths = Object.values(routes)
    .filter((route) => route.method === method)
    .map((route) => route.path);

  expect(paths.split(/\s+/).filter((path) => !declaredPaths.includes(path))).toEqual([]);
});
