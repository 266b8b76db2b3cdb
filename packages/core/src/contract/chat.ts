/** Why the server closes a chat socket. After any close but `signedOut`, reconnect and read the history again. */
export const CHAT_CLOSE_CODES = {
  missedEvents: 1012,
  signedOut: 4401,
} as const;
