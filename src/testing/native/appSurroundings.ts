const defaults = () => ({
  /** What react-native-config gives the build. */
  settings: {} as Record<string, string>,
  languageCode: 'en',
  /** The link that the app was opened with. */
  launchUrl: null as string | null,
  /** What was written through react-native-fs, by path. */
  files: {} as Record<string, Buffer>,
  /** What was handed to the share sheet. */
  shared: [] as Record<string, any>[],
});

const holder = globalThis as { appSurroundings?: ReturnType<typeof defaults> };

/** The build settings and system services around the app. They outlive a restart. */
export const appSurroundings = (holder.appSurroundings ??= defaults());

export const resetSurroundings = () =>
  Object.assign(appSurroundings, defaults());
