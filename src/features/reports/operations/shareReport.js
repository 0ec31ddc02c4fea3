import { createShareDirectory } from '../../../utils/sharedFiles';
import { buildReportHtml } from '../utils/buildReportHtml';
import { getPageLayout } from '../utils/pageLayout';
import { getReportFileName } from '../utils/reportFileName';
import { loadReport } from './loadReport';

/** Prints the note to a PDF and opens the share sheet. Resolves with `{ omittedPhotoCount }`. */
export async function shareReport(services, noteId) {
  const { files, locale, pdfPrinter, regionCode, shareSheet } = services;
  const report = await loadReport(services, noteId);
  const html = buildReportHtml(report, locale);
  const printedUri = await pdfPrinter.printToFile(html, getPageLayout(regionCode));
  const uri = files.joinPath(createShareDirectory(files, 'report'), getReportFileName(report));
  await files.moveFile(printedUri, uri);
  await shareSheet.shareFile(uri, { mimeType: 'application/pdf', title: 'Share report' });
  return { omittedPhotoCount: report.omittedPhotoCount };
}
