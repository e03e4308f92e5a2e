export interface RowOption<Value> {
  value: Value;
  label: string;
  note?: string;
  requiresPro?: boolean;
  /** Disables the option. */
  disabledReason?: string | null;
}

/** Returns one line for each reason, such as `50, 120 · Not supported on this phone`. */
export function describeDisabledOptions(options: RowOption<unknown>[]): string[] {
  const reasons = new Set(options.flatMap(({ disabledReason }) => disabledReason ?? []));
  return [...reasons].map((reason) => {
    const labels = options
      .filter(({ disabledReason }) => disabledReason === reason)
      .map(({ label }) => label);
    return labels.length === options.length ? reason : `${labels.join(', ')} · ${reason}`;
  });
}
