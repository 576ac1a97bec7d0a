export interface TrayNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
}
