import express, { type RequestHandler, type Router } from "express";

const SCRIPT_PATH = "/dev/sign-in-bridge.js";
const LOOPBACK_PARENTS = "frame-ancestors http://localhost:* http://127.0.0.1:*";

// The policy above lets only loopback pages be the parent, so "*" can reach no other.
const script = `if (window.parent !== window) {
  window.ReactNativeWebView ??= { postMessage: (data) => window.parent.postMessage(data, "*") };
}`;

const openToPreview: RequestHandler = (_request, response, next) => {
  const send = response.send.bind(response);
  response.send = (html: unknown) => {
    const policy = response.get("Content-Security-Policy");
    if (typeof html !== "string" || !policy) return send(html);

    const others = policy.split(";").filter((rule) => !rule.startsWith("frame-ancestors"));
    response.set("Content-Security-Policy", [...others, LOOPBACK_PARENTS].join(";"));
    response.removeHeader("X-Frame-Options");
    return send(html.replace("</head>", `<script src="${SCRIPT_PATH}"></script></head>`));
  };
  next();
};

/** Lets the browser preview show the sign-in pages in an iframe, and hear them as a WebView would. */
export function signInBridge(): Router {
  return express
    .Router()
    .get(SCRIPT_PATH, (_request, response) => response.type("js").send(script))
    .use("/account", openToPreview);
}
