import { maxBodyBytes, Refusal, type Locale } from "@isego/contract";
import type { Services } from "@isego/services";
import { countSignInCall } from "@isego/services/auth";
import express, { type RequestHandler } from "express";
import { z } from "zod";
import { networkOf } from "../http/limit-sign-ins";
import { explainRefusal } from "./explain-refusal";
import { localeOf, type Page, type ShowPage } from "./show-page";

/** A form's fields as they were typed, with the language of its page. */
export type Typed = Partial<Record<string, string>> & { locale: Locale };

const formFields = z.record(z.string(), z.string().catch("")).catch({});

/** Shows the page that `act` leads to. If it fails, shows `form` again with nothing lost. */
export function takeForm(
  services: Services,
  show: ShowPage,
  form: Page,
  act: (typed: Typed) => Promise<Page>,
): RequestHandler[] {
  const answer: RequestHandler = async (request, response) => {
    const typed = { ...formFields.parse(request.body), locale: localeOf(request) };
    try {
      await countSignInCall(services, networkOf(request));
      show(response, await act(typed));
    } catch (error) {
      if (!(error instanceof Refusal)) services.log.error("form failed", error);
      const refusal = error instanceof Refusal ? error : new Refusal("unavailable");
      const problems = explainRefusal(refusal, services.clock.now(), typed.locale);
      show(response.status(refusal.status), { ...form, typed, problems });
    }
  };
  return [express.urlencoded({ limit: maxBodyBytes }), answer];
}
