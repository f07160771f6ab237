/** Why a charter can't be published: one line for each fault, naming its file and its cause. */
export class CharterError extends Error {
  constructor(...faults: string[]) {
    super(faults.join("\n"));
  }
}
