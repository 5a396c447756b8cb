/** Every utterance whose text does not depend on the route. */
export const MESSAGES = {
  opening: "Ready. Move off when it's safe.",
  reminder: 'Mirrors, signal, position.',
  away_from_route: "Make your way to the start. Prompts begin once you're on the route.",
  wrong_way: 'This route runs the other way. Continue safely; prompts are paused.',
  at_start: "You're at the start of the route.",
  off_route: "You've left the route. Continue safely; the app will rejoin when you can.",
  back_on_route: "You're back on the route.",
  gps_lost: 'No GPS signal. Continue safely; prompts are paused.',
  gps_restored: 'Prompts are back on.',
  finished: "That's the end of the route. Pull in when it's safe.",
} as const;

export type MessageType = keyof typeof MESSAGES;

/** Replaces the opening when the first point is too near the start to wait for it. */
export const SHORT_OPENING = 'Ready.';
