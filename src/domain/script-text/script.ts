export interface Script {
  id: string;
  title: string;
  body: string;
  /** Scripts are listed in increasing `sortIndex`. */
  sortIndex: number;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  lastSpeedWpm: number;
}
