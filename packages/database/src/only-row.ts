/** The row of a query that always gives one, such as a plain insert. */
export function onlyRow<Row>([row]: readonly Row[]): Row {
  if (row === undefined) throw new Error("A query that always gives a row gave none");
  return row;
}
