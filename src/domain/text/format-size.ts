/** Formats a file size in decimal units, as the phone's storage settings do: `96 MB`, `3.1 GB`. */
export function formatSize(sizeBytes: number): string {
  const megabytes = Math.ceil(sizeBytes / 1_000_000);
  return megabytes < 1000 ? `${megabytes} MB` : `${Math.ceil(megabytes / 100) / 10} GB`;
}
