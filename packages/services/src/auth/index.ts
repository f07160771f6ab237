export { clearExpiredSignIns } from "./clear-expired-sign-ins";
export { countSignInCall } from "./count-sign-in-call";
export { createMember } from "./create-member";
export { forgetAddress } from "./forget-address";
export { hashPassword } from "./passwords";
export { requestCode, resendCode, signUp } from "./send-code";
export { findViewer, openSession, signOut } from "./sessions";
export { signIn } from "./sign-in";
export { verifyCode } from "./verify-code";
