import { execFileSync } from "node:child_process";

/** Runs Tailwind as Metro does for a phone, once, and hands the result to every test file. */
export default function compileCss({ rootDir }: { rootDir: string }) {
  const tailwind = require.resolve("tailwindcss/lib/cli");
  process.env.NATIVE_CSS = execFileSync(
    process.execPath,
    [tailwind, "--input", "global.css", "--no-autoprefixer"],
    {
      cwd: rootDir,
      env: { ...process.env, NATIVEWIND_OS: "native" },
      encoding: "utf8",
      stdio: "pipe",
    },
  );
}
