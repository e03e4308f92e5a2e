export interface ScriptText {
  title: string;
  body: string;
}

export interface Script extends ScriptText {
  id: string;
  /** Scripts are listed in increasing `sortIndex`. */
  sortIndex: number;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  lastSpeedWpm: number;
}

/** In user-perceived characters. */
export const MAX_CHARACTER_COUNTS: Record<keyof ScriptText, number> = { title: 80, body: 50_000 };

export const MIN_SPEED_WPM = 40;
export const MAX_SPEED_WPM = 300;
export const DEFAULT_SPEED_WPM = 140;
