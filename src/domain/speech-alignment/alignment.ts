/** One candidate alignment of the speech: the script position at which it ends, and its total cost. */
export interface Hypothesis {
  position: number;
  cost: number;
}

/** The immutable state of the search after one letter of speech. */
export interface Alignment {
  /** The hypotheses in which the speaker is reading. */
  costByPosition: ReadonlyMap<number, number>;
  /** The best hypothesis in which the speaker has left the script. */
  adLib: Hypothesis;
  best: Hypothesis;
  /** The position of `best` when the speech last matched the script. */
  confirmedPosition: number;
  /** The last letters of speech, oldest first. */
  recentLetters: string;
  /** The value of `best` before each of `recentLetters`. */
  recentBests: readonly Hypothesis[];
}

export function createAlignment(position: number): Alignment {
  return {
    costByPosition: new Map([[position, 0]]),
    adLib: { position, cost: Infinity },
    best: { position, cost: 0 },
    confirmedPosition: position,
    recentLetters: '',
    recentBests: [],
  };
}
