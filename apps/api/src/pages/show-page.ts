import { defaultLocale, hostedPages, matchLocale, type Locale } from "@isego/contract";
import { Eta } from "eta";
import type { Request, Response } from "express";
import { folders } from "../folders";
import type { Site } from "../site";
import { readDocuments } from "./documents";
import { texts } from "./texts";

/** A template in `views/`, and what it needs beyond what every page gets. */
export interface Page {
  view: string;
  [data: string]: unknown;
}

export type ShowPage = (response: Response, page: Page) => void;

/** The language in the address, or else the first of the browser's that we speak. */
export function localeOf(request: Request): Locale {
  const asked = request.query.locale;
  const wishes = [typeof asked === "string" ? asked : "", ...request.acceptsLanguages()];
  return wishes.map(matchLocale).find(Boolean) ?? defaultLocale;
}

export function createShowPage(site: Site): ShowPage {
  const eta = new Eta({ views: folders.views, cache: true, autoTrim: false });
  const documents = readDocuments();

  return (response, { view, ...data }) => {
    const locale = localeOf(response.req);
    const html = eta.render(view, {
      ...data,
      locale,
      texts,
      t: texts[locale],
      documents: documents.get(locale),
      operator: site.operator,
      href: (page: keyof typeof hostedPages, step = "") =>
        `${hostedPages[page]}${step}?locale=${locale}`,
    });
    response.set("Cache-Control", "no-store").type("html").send(html);
  };
}
