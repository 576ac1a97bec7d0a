/** One character per byte. */
export const toBinaryText = (data: ArrayBuffer) =>
  Array.from(new Uint8Array(data), byte => String.fromCharCode(byte)).join('');

export const toBase64 = (data: ArrayBuffer) => btoa(toBinaryText(data));
