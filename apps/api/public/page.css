@font-face {
  font-family: "Be Vietnam Pro";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/be-vietnam-pro-latin-700-normal.woff2");
}

@font-face {
  font-family: "Nunito Sans";
  font-weight: 400;
  font-display: swap;
  src: url("fonts/nunito-sans-latin-400-normal.woff2");
}

@font-face {
  font-family: "Nunito Sans";
  font-weight: 700;
  font-display: swap;
  src: url("fonts/nunito-sans-latin-700-normal.woff2");
}

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  background: var(--canvas);
  color: var(--ink);
  font:
    100% / 1.5 "Nunito Sans",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  text-wrap: pretty;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 30rem;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 20px 24px;
}

@media (min-width: 40rem) {
  body {
    padding-top: 64px;
  }
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
}

::selection {
  background: var(--accent);
  color: var(--accent-contrast);
}

:focus-visible {
  outline: 2px solid var(--accent-ink);
  outline-offset: 2px;
}

h1,
h2,
.brand {
  color: var(--ink);
  font-family: "Be Vietnam Pro", system-ui, sans-serif;
  font-weight: 700;
}

h1 {
  font-size: 1.75rem;
  line-height: 2.25rem;
}

h2 {
  font-size: 1.25rem;
  line-height: 1.75rem;
}

strong {
  color: var(--ink);
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.5rem;
}

.heading {
  display: grid;
  gap: 8px;
  color: var(--ink-soft);
}

.heading strong {
  display: inline-block;
}

.outcome {
  justify-items: center;
  margin-top: 10vh;
  text-align: center;
}

.outcome svg {
  width: 72px;
  margin-bottom: 12px;
  padding: 20px;
  border-radius: 50%;
  background: var(--wash);
  fill: none;
  stroke: var(--accent-ink);
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
  overflow: visible;
}

.note {
  color: var(--ink-faint);
  font-size: 0.875rem;
  font-weight: 400;
  line-height: 1.25rem;
}

.aside {
  color: var(--ink-soft);
  text-align: center;
}

.link,
footer a {
  display: inline-flex;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  text-decoration: none;
}

.link {
  color: var(--accent-ink);
  font-weight: 700;
}

.link:is(:hover, :active),
footer a:is(:hover, :active),
summary:is(:hover, :active) {
  text-decoration: underline;
}

.card {
  display: grid;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 20px;
  background: var(--card);
  color: var(--ink-soft);
}

address.card {
  justify-items: start;
  padding-bottom: 4px;
  font-style: normal;
}

.steps {
  gap: 12px;
  counter-reset: step;
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.steps li {
  display: flex;
  gap: 12px;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  flex: 0 0 1.75rem;
  align-self: start;
  border-radius: 50%;
  background: var(--wash);
  color: var(--accent-ink);
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
}

.banner {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--wash);
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.caution {
  color: var(--caution);
}

.danger {
  color: var(--danger);
  font-weight: 700;
}

.prose {
  display: grid;
  gap: 12px;
  padding-bottom: 12px;
  color: var(--ink-soft);
}

.prose h2 {
  margin-top: 16px;
}

.prose ul {
  display: grid;
  gap: 8px;
  padding-inline-start: 20px;
}

.fine-print {
  margin-top: auto;
}

.fine-print > .note {
  margin-bottom: 12px;
}

details,
footer {
  border-top: 1px solid var(--line);
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  color: var(--ink-soft);
  font-size: 0.875rem;
  font-weight: 700;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary::after {
  content: "";
  margin: 4px;
  padding: 3px;
  border: solid;
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

[open] > summary::after {
  rotate: 225deg;
}

footer {
  padding-top: 8px;
  font-size: 0.875rem;
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}

footer a {
  color: var(--ink-faint);
}

footer [aria-current="true"] {
  color: var(--ink);
  font-weight: 700;
}
