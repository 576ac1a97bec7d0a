import { MINUTE } from '@guard/core/time/units';
import type * as phone from './shareFile';

export const shareFile: typeof phone.shareFile = async file => {
  const bytes = Uint8Array.from(atob(file.base64), byte => byte.charCodeAt(0));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: file.type }));
  link.download = file.name;
  link.click();
  // The browser may still be reading it when the click returns.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE);
};
