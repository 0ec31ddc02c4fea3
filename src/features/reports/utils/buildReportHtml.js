import { splitIntoChunks } from '../../../utils/arrays';
import { createFormatters } from '../../../utils/formatters';
import { escapeHtml } from './escapeHtml';
import { REPORT_STYLES } from './reportStyles';

export const REPORT_TITLE = 'Job report';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const PHOTOS_PER_ROW = 2;

// A report outlives the current year, so every date has its year.
const DATE_OPTIONS = { year: 'numeric', month: 'long', day: 'numeric' };

/** Returns an element that holds the escaped `text`, or nothing when `text` is absent or empty. */
function renderText(tagName, text, className = '') {
  return text ? `<${tagName} class="${className}" dir="auto">${escapeHtml(text)}</${tagName}>` : '';
}

function renderSection(heading, contentHtml) {
  return contentHtml && `<section>${renderText('h2', heading)}${contentHtml}</section>`;
}

function renderHeader({ businessName, businessPhone }) {
  return `<header>
    <div>${renderText('h1', businessName ?? REPORT_TITLE)}${renderText('p', businessPhone, 'phone')}</div>
    ${businessName ? renderText('p', REPORT_TITLE, 'title') : ''}
  </header>`;
}

function renderSummary({ customerName, address, serviceName, date }, formatDate) {
  const renderField = (label, ...values) =>
    `<div>${renderText('dt', label)}${values.map(value => renderText('dd', value)).join('')}</div>`;
  return `<dl class="summary">
    ${renderField('Customer', customerName, address)}
    ${renderField(serviceName ? 'Service' : 'Date', serviceName, formatDate(date))}
  </dl>`;
}

function renderNextDueDate({ nextDueDate }, formatDate) {
  return nextDueDate
    ? `<p class="due">Next service due: ${renderText('strong', formatDate(nextDueDate))}</p>`
    : '';
}

function renderChecklist({ completedItems }) {
  const itemsHtml = completedItems.map(label => renderText('li', label)).join('');
  return renderSection('Work completed', itemsHtml && `<ul>${itemsHtml}</ul>`);
}

function renderPhotos({ photos }, formatDate) {
  const renderFigure = ({ base64, caption, date }) =>
    `<figure>
      <img src="data:image/jpeg;base64,${base64}" alt="">
      <figcaption>${renderText('span', caption)}${renderText('time', formatDate(date))}</figcaption>
    </figure>`;
  // The heading is inside the first row, so that it never ends a page.
  const renderRow = (rowPhotos, rowIndex) =>
    `<div class="photo-row">
      ${rowIndex === 0 ? renderText('h2', 'Photos') : ''}${rowPhotos.map(renderFigure).join('')}
    </div>`;
  const rowsHtml = splitIntoChunks(photos, PHOTOS_PER_ROW).map(renderRow).join('');
  return rowsHtml && `<section class="photos">${rowsHtml}</section>`;
}

/** Returns a self-contained HTML document for a `report` from loadReport. */
export function buildReportHtml(report, locale) {
  const { formatDateParts } = createFormatters(locale, report.date);
  const formatDate = isoDate => formatDateParts(isoDate, DATE_OPTIONS);
  return `<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
  ${renderText('title', `${REPORT_TITLE}: ${report.customerName}`)}
  <style>${REPORT_STYLES}</style>
</head>
<body>
  ${renderHeader(report)}
  ${renderSummary(report, formatDate)}
  ${renderNextDueDate(report, formatDate)}
  ${renderChecklist(report)}
  ${renderSection('Notes', renderText('p', report.body.trim(), 'body'))}
  ${renderPhotos(report, formatDate)}
</body>
</html>`;
}
