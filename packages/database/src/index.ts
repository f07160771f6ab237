export { newId } from "./columns";
export {
  connect,
  type Database,
  type PoolOptions,
  type Queryable,
  type Transaction,
} from "./connect";
export { isMissingReference, isOutage, postgresError } from "./errors";
export { migrate } from "./migrate";
export { onlyRow } from "./only-row";
export { perObject } from "./per-object";
export { prepared, preparedJson, preparedSql, type Statement } from "./prepared";
export * from "./tables";
export { advisoryLock, allowLongWork, transaction } from "./transaction";
