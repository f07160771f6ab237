import type { Article, Charter } from "@isego/contract";

export const conductArticle: Article = {
  code: "C1",
  title: "Insults",
  body: "Attacking a person instead of their argument.\n\n**It breaks the charter** to:\n\n- mock a member\n- call them names",
  reportable: true,
};

export const charter: Charter = {
  id: "00000000-0000-4000-8000-000000000001",
  version: "1.0.0",
  publishedAt: "2027-01-01T12:00:00.000Z",
  articles: [
    {
      code: "P1",
      title: "Every opinion is welcome",
      body: "Ideas are never a ground.",
      reportable: false,
    },
    conductArticle,
  ],
};
