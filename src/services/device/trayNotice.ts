export interface TrayNotice {
  /** A later notice with the same id replaces this one. */
  id: string;
  title: string;
  body: string;
  /** It replaces an earlier one without a sound. */
  quiet?: boolean;
}

/** What Android shows while it keeps the app running, for a guard or a commander. */
export interface ServiceNotice extends TrayNotice {
  purpose: 'tracking' | 'watch';
}
