const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

/** "780 KB" or "1.2 MB", and at least "1 KB". */
export function formatSize(byteCount: number, locale: string): string {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return `${Math.max(1, Math.floor(byteCount / BYTES_PER_KILOBYTE))} KB`;
  }
  return `${(byteCount / BYTES_PER_MEGABYTE).toLocaleString(locale, {
    maximumFractionDigits: 1,
  })} MB`;
}
