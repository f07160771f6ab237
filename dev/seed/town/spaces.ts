import { budget } from "./budget";
import { deciding } from "./deciding";
import { housing } from "./housing";
import { river } from "./river";
import { schools } from "./schools";
import type { TownSpace } from "./shapes";
import { streets } from "./streets";

export const spaces: TownSpace[] = [deciding, river, schools, housing, budget, streets];
