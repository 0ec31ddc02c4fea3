import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

// iOS takes the margins as an option. Android reads them only from an @page rule, and scales text
// by the phone's font size unless textZoom is set.
function getPlatformOptions(html, margin) {
  if (Platform.OS === 'ios') {
    return { html, margins: { top: margin, right: margin, bottom: margin, left: margin } };
  }
  const pageStyle = `<style>@page { margin: ${margin}pt; }</style>`;
  return { html: html.replace('</head>', `${pageStyle}</head>`), textZoom: 100 };
}

export const pdfPrinter = {
  /**
   * Resolves with the URI of a PDF in the cache, which the caller moves or deletes.
   *
   * @param {string} html A document with a head element. iOS loads images from data URIs only.
   * @param {{width: number, height: number, margin: number}} page In points; 72 make an inch.
   */
  async printToFile(html, { width, height, margin }) {
    const { uri } = await printToFileAsync({ width, height, ...getPlatformOptions(html, margin) });
    return uri;
  },
};
