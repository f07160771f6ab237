// Comforts only: every form also works without this script.

const PATIENCE_MS = 15_000;

function revealOnPress(button) {
  const input = document.getElementById(button.getAttribute("aria-controls"));
  // The field keeps its focus, so the keyboard stays open.
  button.addEventListener("mousedown", (event) => event.preventDefault());
  button.addEventListener("click", () => {
    input.type = input.type === "password" ? "text" : "password";
    const label = button.dataset.otherLabel;
    button.dataset.otherLabel = button.textContent;
    button.textContent = label;
  });
  // Browsers remember what a text field sent, and offer to save only a password field.
  input.form.addEventListener("submit", () => {
    if (input.type === "text") button.click();
  });
}

// A second tap would use the code twice, and show the second answer: a refusal.
function sendOnce(form) {
  let pressed = null;
  function release() {
    pressed?.removeAttribute("aria-busy");
    pressed = null;
  }
  form.addEventListener("submit", (event) => {
    if (pressed) return event.preventDefault();
    pressed = event.submitter ?? form;
    pressed.setAttribute("aria-busy", "true");
    window.setTimeout(release, PATIENCE_MS);
  });
  window.addEventListener("pageshow", release);
}

// The address travels to the next form in the link's fragment, which no server or log sees.
function carryEmail(input) {
  const { hash, pathname, search } = window.location;
  if (hash) {
    input.value ||= new URLSearchParams(hash.slice(1)).get("email") ?? "";
    window.history.replaceState(null, "", pathname + search);
  }
  for (const link of document.querySelectorAll("[data-carries-email]")) {
    link.addEventListener("click", () => {
      link.hash = new URLSearchParams({ email: input.value });
    });
  }
}

// A wrong code or password is typed afresh. An address is mended from its end.
function startTyping(input) {
  input.focus();
  if (input.type !== "email") return input.select();
  // An email field's caret can't be placed, but a new value moves it to the end.
  const { value } = input;
  input.value = "";
  input.value = value;
}

for (const form of document.forms) {
  form.querySelectorAll("[data-other-label]").forEach(revealOnPress);
  sendOnce(form);
  carryEmail(form.elements.email);
  form.querySelectorAll("[data-focus]").forEach(startTyping);
}
