/** What every step of an install works with. */
export interface Workspace {
  /** Holds downloads and the unfinished region, and is removed afterwards. */
  folder: string;
  /** Tells the operator how far the install is. */
  report(line: string): void;
  /** The first wait before a download is tried again. Each later one is twice as long. */
  retryDelayMs: number;
}

export const formatCount = (count: number): string => count.toLocaleString('en');

export const formatMegabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;

export const reasonOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
