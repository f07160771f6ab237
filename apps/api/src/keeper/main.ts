import { exitWith, OperatorError } from "../operator-error";
import { publish } from "./publish";
import { runJobs } from "./run-jobs";

const usage = `The charter keeper's commands:
  npm run keeper -- publish <folder>   Publish the charter version in that folder
  npm run keeper -- run-jobs           Run every job that is due, once`;

async function run([command, ...given]: string[]): Promise<string> {
  const [folder] = given;
  if (command === "publish" && folder && given.length === 1) return publish(folder);
  if (command === "run-jobs" && given.length === 0) return runJobs();
  if (command === "--help") return usage;
  throw new OperatorError(usage);
}

console.log(await run(process.argv.slice(2)).catch(exitWith));
