export const APP_SCHEME = 'guardattendance://';

/** The server serves the browser app under this path. */
export const WEB_ROOT = 'app';

export const INVITE_PATH = 'invite';
