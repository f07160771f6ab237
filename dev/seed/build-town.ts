import { hashPassword } from "@isego/services/auth";
import type { DevServices } from "../server/dev-services";
import { testPassword } from "./logins";
import { disputeScene } from "./scenes/disputes";
import { memberScenes } from "./scenes/members";
import { postScene } from "./scenes/posts";
import { spaceScene } from "./scenes/spaces";
import { createStage, perform } from "./stage";
import { disputes } from "./town/disputes";
import { spaces } from "./town/spaces";
import { square } from "./town/square";

/** Plays the town's history through the real services, so every counter and notification is true. */
export async function buildTown(services: DevServices): Promise<void> {
  await perform(await createStage(services), [
    ...memberScenes(await hashPassword(testPassword)),
    ...spaces.map(spaceScene),
    ...square.map((post) => postScene(post)),
    ...disputes.map(disputeScene),
  ]);
}
