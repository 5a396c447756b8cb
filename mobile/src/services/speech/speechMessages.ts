export const NO_VOICE_MESSAGE =
  "This phone can't speak the prompts. Add an English text-to-speech voice in its settings, then restart Third Exit.";
