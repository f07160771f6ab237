/** Two names that differ only in letter case, width or invisible characters get the same key. */
export function samenessKey(name: string): string {
  const visible = name.normalize("NFKC").replace(/\p{Default_Ignorable_Code_Point}/gu, "");
  // Down and then up, so that ß meets SS and both sigmas meet.
  return visible.toLowerCase().toUpperCase().replace(/\s+/g, " ").trim();
}
