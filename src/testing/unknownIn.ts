/** Gives these fields a value that this release does not know, and each record a new field. */
export const unknownIn =
  (...fields: string[]) =>
  (key: string, value: any) => {
    if (value && fields.includes(key)) {
      return Array.isArray(value) ? [...value, 'brand_new'] : 'brand_new';
    }
    return value?.id ? { ...value, newField: 1 } : value;
  };
