import { deletionDays, passwordLength } from "@isego/contract";
import { codeRules } from "@isego/services/auth";

export const en = {
  language: "English",
  nav: { about: "About Isego", languages: "Language" },
  documents: { privacy: "Privacy", terms: "Terms of use", contact: "Contact" },
  operator: "Operator of this service",
  fields: {
    email: "Email",
    password: "Password",
    newPassword: "New password",
    code: "Code",
    passwordHint: `At least ${passwordLength.min} characters. A few words work well.`,
    show: "Show",
    hide: "Hide",
  },
  signUp: {
    title: "Create your account",
    lead: "Joining is free. No other member ever sees your email address.",
    submit: "Create account",
    confirm: "Confirm",
    consent: "By creating an account you accept the terms of use.",
    other: "Already a member?",
    link: "Sign up",
  },
  signIn: {
    title: "Welcome back",
    lead: "Sign in to rejoin the conversation.",
    submit: "Sign in",
    other: "New to Isego?",
    link: "Sign in",
    back: "Sign in with your password",
  },
  signInByCode: {
    title: "Sign in with a code",
    lead: "We’ll email you a code, so you need no password.",
    confirm: "Sign in",
    link: "Sign in with a code",
  },
  resetPassword: {
    title: "Reset your password",
    lead: "We’ll email you a code that lets you choose a new one.",
    confirm: "Save and sign in",
    effect: "This signs you out on your other devices.",
    link: "Forgot your password?",
  },
  code: {
    send: "Send code",
    title: "Check your email",
    lead: `Enter the ${codeRules.digits}-digit code from the email we sent to`,
    hint: `It lasts ${codeRules.minutes} minutes. Look in your spam folder too.`,
    resend: "Send a new code",
    otherAddress: "Use another address",
  },
  notices: {
    resent: "We sent another email. Use the code in the newest one.",
    expired: "That sign-up has expired. Enter your password again to get a new code.",
  },
  signedIn: {
    title: "You’re signed in",
    lead: "Taking you to Isego…",
    outsideApp: "Isego lives in its app. Open it and sign in there to continue.",
  },
  deleteAccount: {
    title: "Delete your Isego account",
    lead: "We’ll email you a code to check that the account is yours.",
    facts: [
      `Your account works as usual for ${deletionDays} days, and you can cancel in the app.`,
      "Then your email address, profile, follows and reactions are erased for good.",
      "Your posts and comments stay, under “Deleted member”, unless you have them erased in the next step.",
    ],
    erase: "Also erase the text of my posts and comments",
    eraseHint: "Otherwise it stays, under “Deleted member”.",
    store:
      "Deleting your account doesn’t end a subscription. Cancel it in the App Store or on Google Play, or you will still be charged.",
    confirm: "Delete my account",
  },
  deletionRequested: {
    title: "Deletion requested",
    lead: (day: string): string =>
      `Your account will be deleted on ${day}. To keep it, sign in to the app before then and cancel.`,
    textErased: "The text of your posts and comments will be erased too.",
    textKept: "Your posts and comments will stay, under “Deleted member”.",
  },
  home: {
    title: "Every opinion is welcome. Only conduct is judged.",
    lead: "Isego is a civic social network where juries of members, drawn by lot, take the place of moderators.",
  },
  sharedPost: {
    title: "A post was shared with you",
    lead: "Posts on Isego are read in the app, by members who have sworn to its charter.",
  },
  app: {
    open: "Open in Isego",
    get: "No app yet? Find Isego in the App Store or on Google Play, then open this link again on your phone.",
  },
  notFound: {
    title: "There is nothing here",
    lead: "The link may be cut short or mistyped. Check it, or ask for it again.",
    home: "Go to the start page",
  },
  problems: {
    emailEmpty: "Enter your email address.",
    email: "Check this address. It should look like name@example.org.",
    passwordShort: `Use at least ${passwordLength.min} characters.`,
    passwordLong: `Use at most ${passwordLength.max} characters.`,
    credentials: "The email or the password is wrong. Check both, or sign in with a code.",
    code: "That code is wrong or no longer valid. Check it, or send a new one.",
    unavailable: "That didn’t work, and the fault is ours. Try again in a moment.",
    limits: {
      codesMailed: (when: string): string =>
        `Too many codes were sent to this address. Try again ${when}.`,
      wrongCodes: (when: string): string =>
        `Too many wrong codes. Try again ${when}, or sign in with your password.`,
      wrongPasswords: (when: string): string =>
        `Too many wrong passwords. Try again ${when}, or sign in with a code.`,
      signInCalls: (when: string): string =>
        `Too many attempts have come from your network. Try again ${when}.`,
    },
  },
};

export type Texts = typeof en;
