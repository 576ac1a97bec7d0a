import type * as phone from './pickFile';

export const filePicker: typeof phone.filePicker = {
  pick: extensions =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = extensions.join();
      input.onchange = input.oncancel = () => resolve(input.files?.[0]);
      input.click();
    }),
};
