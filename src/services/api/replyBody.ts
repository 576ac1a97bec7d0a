import type { AxiosResponse } from 'axios';
import { toBase64, toBinaryText } from '../base64';

export interface DownloadedFile {
  base64: string;
  contentType: string;
  /** The name that the server suggests, if any. */
  fileName: string | undefined;
}

/** Bytes rather than text, which would lose a CSV's byte-order mark. */
export const readFile = ({
  data,
  headers,
}: AxiosResponse<ArrayBuffer>): DownloadedFile => ({
  base64: toBase64(data),
  contentType: String(headers['content-type']),
  fileName: /filename="([^"]+)"/.exec(headers['content-disposition'])?.[1],
});

/** Throws on a body that was cut short. */
export function readJson({ data }: AxiosResponse<string | ArrayBuffer>) {
  // A refused download arrives as bytes, and Hermes has no TextDecoder.
  const text =
    typeof data === 'string'
      ? data
      : decodeURIComponent(escape(toBinaryText(data)));
  return JSON.parse(text) as unknown;
}
