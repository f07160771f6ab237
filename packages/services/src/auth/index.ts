export { clearExpiredSignIns } from "./clear-expired-sign-ins";
export { createMember } from "./create-member";
export { findViewer, openSession, signOut } from "./sessions";
