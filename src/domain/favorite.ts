export const MAX_LABEL_LENGTH = 40;

export interface FavoriteHost {
  id: string;
  /** Normalized, and unique among the favorites. */
  host: string;
  label: string | null;
  /** An ISO 8601 string. */
  createdAt: string;
}

/** Keeps the first `MAX_LABEL_LENGTH` code points of `text`. */
export function truncateLabel(text: string): string {
  return Array.from(text).slice(0, MAX_LABEL_LENGTH).join('');
}

/** The label to store for typed `text`, or null when `text` is blank. */
export function normalizeLabel(text: string): string | null {
  return truncateLabel(text.trim()).trimEnd() || null;
}

export function isFavoriteHost(
  favorites: readonly FavoriteHost[],
  host: string,
): boolean {
  return favorites.some(favorite => favorite.host === host);
}
