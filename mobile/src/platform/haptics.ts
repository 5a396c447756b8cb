export interface HapticsAdapter {
  /** A light impact, for key actions. */
  playImpact(): void;
  /** A tick, for a changed selection. */
  playSelection(): void;
}
