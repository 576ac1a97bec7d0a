import Share from 'react-native-share';

export interface LinkSharing {
  /** A phone's share sheet offers Copy too; a browser only copies. */
  way: 'share' | 'copy';
  share: (link: string, message: string) => Promise<void>;
}

export const linkSharing: LinkSharing = {
  way: 'share',
  async share(link, message) {
    await Share.open({ message: `${message}\n${link}`, failOnCancel: false });
  },
};
