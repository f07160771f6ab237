import type { Handle } from "./people";

export const followedByNoor: Handle[] = [
  "mara",
  "teo",
  "hamid",
  "ruth",
  "ben",
  "oskar",
  "amara",
  "greta",
  "priya",
  "kwame",
  "leila",
  "walter",
];

/**
 * Gus has no ties but these. That leaves just ten Citizens who may judge him. Teo reports in the
 * first case, which takes five of the other nine, so the second case is sure to summon Teo.
 */
export const followersOfGus: Handle[] = [
  "dora",
  "kwame",
  "elsa",
  "rafael",
  "mei",
  "oskar",
  "bridget",
  "tomasz",
  "farah",
  "colm",
  "ruth",
  "anil",
  "greta",
  "samir",
  "paolo",
  "dmitri",
  "tariq",
];

export const followedByGus: Handle[] = ["oskar", "ruth", "paolo", "ben", "rafael", "tariq"];
