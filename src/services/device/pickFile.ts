interface PickedFile {
  name: string;
  size: number;
  arrayBuffer(): Promise<ArrayBuffer>;
}

interface FilePicker {
  /** Resolves to nothing if the user cancels. */
  pick(extensions: string[]): Promise<PickedFile | undefined>;
}

/** Only a browser has one. On a phone, people paste. */
export const filePicker = null as FilePicker | null;
