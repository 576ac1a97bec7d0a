export interface TrayNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** It replaces an earlier one without a sound. */
  quiet?: boolean;
}
