import type { LinkSharing } from './shareLink';

export const linkSharing: LinkSharing = {
  way: 'copy',
  share: async link => navigator.clipboard.writeText(link),
};
