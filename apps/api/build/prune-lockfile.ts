type Ranges = Record<string, string>;

interface LockedPackage {
  version: string;
  dependencies?: Ranges;
  optionalDependencies?: Ranges;
  peerDependencies?: Ranges;
  peerDependenciesMeta?: Record<string, { optional?: boolean }>;
  /** A link to the workspace at `resolved`. */
  link?: true;
  resolved?: string;
}

/** A lockfile's `packages`, by the folder that each is installed in. */
export type Tree = Record<string, LockedPackage>;

interface Found {
  name: string;
  folder: string;
  locked: LockedPackage;
}

/** What Node would load for `name` from within a folder. */
function find(tree: Tree, from: string, name: string): Found | undefined {
  const folder = `${from && `${from}/`}node_modules/${name}`;
  const locked = tree[folder];
  if (locked) return { name, folder, locked };
  return from ? find(tree, from.split("/").slice(0, -1).join("/"), name) : undefined;
}

/** Optional peers are left out: that is how the phone app's packages would get in. */
function needsOf(tree: Tree, folder: string): Found[] {
  const { dependencies, optionalDependencies, peerDependencies, peerDependenciesMeta } =
    tree[folder] ?? {};
  return [
    ...Object.keys({ ...dependencies, ...optionalDependencies }),
    ...Object.keys({ ...peerDependencies }).filter(
      (name) => !peerDependenciesMeta?.[name]?.optional,
    ),
  ].flatMap((name) => find(tree, folder, name) ?? []);
}

/** Our own packages are bundled, so what they need is needed directly. */
function directNeedsOf(tree: Tree, workspace: string): Found[] {
  return needsOf(tree, workspace).flatMap((need) => {
    const { link, resolved } = need.locked;
    return link && resolved ? directNeedsOf(tree, resolved) : need;
  });
}

/**
 * One workspace's share of the monorepo's lockfile, laid out for a project of its own. npm has no
 * such command, and resolving afresh would ship versions that the tests never ran.
 */
export function pruneLockfile(
  tree: Tree,
  workspace: string,
): { dependencies: Ranges; packages: Tree } {
  const dependencies: Ranges = {};
  const packages: Tree = {};
  const placed: { from: string; to: string }[] = [];

  function place({ name, folder, locked }: Found, dependent: string): void {
    const visible = find(packages, dependent, name);
    if (visible?.locked.version === locked.version) return;
    if (visible && !dependent) throw new Error(`Our packages must agree on one version of ${name}`);
    const to = `${visible ? `${dependent}/` : ""}node_modules/${name}`;
    packages[to] = locked;
    placed.push({ from: folder, to });
  }

  for (const need of directNeedsOf(tree, workspace)) {
    dependencies[need.name] = need.locked.version;
    place(need, "");
  }
  // The list grows while it is walked.
  for (const { from, to } of placed) {
    for (const need of needsOf(tree, from)) place(need, to);
  }
  return { dependencies, packages };
}
