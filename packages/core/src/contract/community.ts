/** Why the server closes a chat socket. After any close but `signedOut`, reconnect and read the history again. */
export const CHAT_CLOSE_CODES = {
  missedEvents: 1012,
  signedOut: 4401,
} as const;

/** The profile setting that allows each kind of notice. */
export const NOTICE_SETTINGS = { reply: 'notify_replies', milestone: 'notify_milestones' } as const;
