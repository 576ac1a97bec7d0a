/** The body of an import. */
export const asUpload = (
  file: string | Uint8Array,
  fileName = 'sample.csv',
) => ({
  fileName,
  fileBase64: Buffer.from(file).toString('base64'),
});

/** Headings, then "Sample Guard 00001" with the number "L-00001", and so on. */
export const sampleGuardRows = (count: number, dailyRate = 695) => [
  ['Employee No', 'Name', 'Mobile', 'Daily rate', 'Rest day'],
  ...Array.from({ length: count }, (_, index) => {
    const number = String(index + 1).padStart(5, '0');
    return [
      `L-${number}`,
      `Sample Guard ${number}`,
      `091700${number}`,
      dailyRate,
      'Sunday',
    ];
  }),
];

export const sampleGuardList = (count: number, dailyRate?: number) =>
  sampleGuardRows(count, dailyRate).join('\n');
