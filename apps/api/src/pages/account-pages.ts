import { authRoutes, emailAddress, hostedPages, parseInput } from "@isego/contract";
import type { Services } from "@isego/services";
import { canonicalAddress, resendCode, signIn } from "@isego/services/auth";
import express, { type Router } from "express";
import { codeFlows, type CodeFlow } from "./code-flows";
import { localeOf, type Page, type ShowPage } from "./show-page";
import { takeForm, type Typed } from "./take-form";

function passwordPages(services: Services, show: ShowPage): Router {
  const form = { view: "sign-in" };

  async function submit(typed: Typed): Promise<Page> {
    const { token } = await signIn(services, parseInput(authRoutes.signIn.body, typed));
    return { view: "signed-in", token };
  }

  return express
    .Router()
    .get(hostedPages.signIn, (_request, response) => show(response, form))
    .post(hostedPages.signIn, takeForm(services, show, form, submit));
}

/** There are no cookies: the second form carries the challenge and the address in hidden fields. */
function codePages(services: Services, show: ShowPage, flow: CodeFlow): Router {
  const path = hostedPages[flow.name];
  const firstForm = { view: flow.firstView, flow: flow.name };
  const codeForm = { view: "enter-code", flow: flow.name };

  async function start(typed: Typed): Promise<Page> {
    const { challengeId } = await flow.start(services, typed);
    const email = canonicalAddress(emailAddress.parse(typed.email));
    return { ...codeForm, typed: { ...typed, challengeId, email, code: "" } };
  }

  async function resend(typed: Typed): Promise<Page> {
    const sent = await resendCode(services, typed.challengeId ?? "");
    if (sent) return { ...codeForm, typed: { ...typed, ...sent, code: "" }, notice: "resent" };
    // A sign-up's password went with its expired code.
    if (flow.name === "signUp") return { ...firstForm, typed, notice: "expired" };
    return { ...(await start(typed)), notice: "resent" };
  }

  const finish = (typed: Typed): Promise<Page> => flow.finish(services, typed);

  return express
    .Router()
    .get(path, (_request, response) => show(response, firstForm))
    .post(path, takeForm(services, show, firstForm, start))
    .post(`${path}/confirm`, takeForm(services, show, codeForm, finish))
    .post(`${path}/resend`, takeForm(services, show, codeForm, resend))
    .get([`${path}/confirm`, `${path}/resend`], (request, response) =>
      response.redirect(`${path}?locale=${localeOf(request)}`),
    );
}

export function accountPages(services: Services, show: ShowPage): Router[] {
  return [
    passwordPages(services, show),
    ...codeFlows.map((flow) => codePages(services, show, flow)),
  ];
}
