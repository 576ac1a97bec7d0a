import RNFS from 'react-native-fs';
import Share from 'react-native-share';

interface SharedFile {
  name: string;
  type: string;
  base64: string;
}

export async function shareFile({ name, type, base64 }: SharedFile) {
  // Android lets other apps read shared files from the cache folder only.
  const path = `${RNFS.CachesDirectoryPath}/${name}`;
  await RNFS.writeFile(path, base64, 'base64');
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}
