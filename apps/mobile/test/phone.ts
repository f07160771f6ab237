const asBought = () => ({
  keychain: new Map<string, string>(),
  allowsPush: false,
  /** The link or the push that started the app. */
  link: null as string | null,
  tappedPush: null as { notificationId: string } | null,
});

/** What the doubles of the native libraries hold. */
export const phone = asBought();

export const resetPhone = () => Object.assign(phone, asBought());
