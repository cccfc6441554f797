import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import type { PdfDownload, Sharing } from '../../types/dependencies';

/** The cache is the only private directory that react-native-share exposes on Android. */
const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/downloads`;

export const sharing: Sharing = {
  async sharePdf(download) {
    const filePath = getDownloadPath(download.fileName);
    await mkdir(DOWNLOAD_DIRECTORY);
    const { statusCode } = await downloadPdf(download, filePath);
    if (statusCode !== 200) {
      throw new Error(
        `GET ${download.url} returned status ${statusCode}; expected 200.`,
      );
    }
    await Share.open({
      url: `file://${filePath}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async deleteDownloads() {
    if (await exists(DOWNLOAD_DIRECTORY)) {
      await unlink(DOWNLOAD_DIRECTORY);
    }
  },
};

function getDownloadPath(fileName: string): string {
  // Invoice numbers contain slashes, and the path is also used in a file:// URL.
  return `${DOWNLOAD_DIRECTORY}/${fileName.replace(/[^\w.-]/g, '-')}`;
}

function downloadPdf(
  { url, headers }: PdfDownload,
  filePath: string,
): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    const job = downloadFile({
      fromUrl: url,
      toFile: filePath,
      headers,
      // The iOS URL cache would store the request with its Authorization header.
      cacheable: false,
      // On iOS an interrupted download calls `resumable` and never settles job.promise.
      resumable: () => reject(new Error(`GET ${url} was interrupted.`)),
    });
    job.promise.then(resolve, reject);
  });
}
