/** Where the browser preview keeps, in `localStorage`, what a phone would keep elsewhere. */
export const browserKeys = {
  apiUrl: "dev/api-url",
  vault: "dev/vault",
  pushToken: "dev/push-token",
};
