/** A store's HTTP status, as the `code` that the log keeps: 401 tells a wrong key from an outage. */
export class StoreStatusError extends Error {
  readonly code: number;

  constructor(status: number) {
    super(`The store answered ${status}`);
    this.code = status;
  }
}
