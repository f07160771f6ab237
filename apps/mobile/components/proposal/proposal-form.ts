import { routes } from "@isego/contract";
import { z } from "zod";

/** A draft keeps a duration, so that it is still good when it is sent days later. */
export const proposalForm = routes.createProposal.body
  .omit({ closesAt: true })
  .extend({ hours: z.number() });
