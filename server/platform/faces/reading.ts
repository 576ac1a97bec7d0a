/** What a picture shows. */
export interface FaceReading {
  /** Of the most central face, as a unit vector. Null if there is none. */
  template: Float32Array | null;
  /** From 0 to 1: of the face, else of the picture's middle. Null if it cannot be decoded. */
  brightness: number | null;
}

export const UNREADABLE: FaceReading = { template: null, brightness: null };

/** The cosine of two templates: 1 for the same picture, and about 0 for strangers. */
export const similarityOf = (one: Float32Array, other: Float32Array) =>
  one.reduce((sum, value, index) => sum + value * other[index]!, 0);
