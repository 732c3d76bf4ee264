import { formatBusinessAddress } from '../businesses/businessAddress';
import { formatDayMonth, formatFullDateTime } from '../dateTime';
import { formatMoney } from '../money';
import { joinDetails } from '../text';

import { getPaymentLabel } from './payments';
import { formatRefundValue } from './refunds';

/** @typedef {{label: string, value: string, detail?: string}} ReceiptRow */

/** @returns {{label: string, tone: string}} The status of an order that has a receipt. */
export function describeReceiptStatus({ status, refunds }) {
  if (status === 'refunded') {
    return { label: 'Refunded', tone: 'info' };
  }
  return refunds.length > 0
    ? { label: 'Partly refunded', tone: 'info' }
    : { label: 'Paid', tone: 'success' };
}

function describeLine({ coverage, isMemberRate, isAdvance }) {
  if (coverage) {
    return `Covered by ${coverage.name}`;
  }
  return joinDetails(isMemberRate && 'Member rate', isAdvance && 'Comes back when they pay');
}

/**
 * Formats a paid or refunded `order` once, for both the screen and the shared text.
 *
 * @param {object} [session] The session of a booking's order.
 * @returns {{heading: string, total: string, status: object, lines: ReceiptRow[],
 *   sections: {title?: string, rows: ReceiptRow[]}[]}}
 */
export function createReceipt(order, { currencyDigits }, session) {
  const sections = [
    {
      title: 'Paid with',
      rows: order.payments.map((payment) => ({
        label: getPaymentLabel(payment),
        value: formatMoney(payment.amount, currencyDigits),
      })),
    },
    {
      title: 'Refunded to',
      rows: order.refunds.map((refund) => ({
        label: joinDetails(getPaymentLabel(refund), formatDayMonth(refund.at)),
        value: formatRefundValue(refund, currencyDigits),
      })),
    },
    {
      rows: [
        { label: 'Receipt no.', value: String(order.receiptNo).padStart(6, '0') },
        { label: 'Date', value: formatFullDateTime(order.paidAt) },
      ],
    },
  ];

  return {
    heading: joinDetails(order.title, session && formatDayMonth(session.startsAt)),
    total: formatMoney(order.total, currencyDigits),
    status: describeReceiptStatus(order),
    lines: order.lines.map((line) => ({
      label: line.participantName || order.title,
      detail: describeLine(line),
      value: formatMoney(line.amount, currencyDigits),
    })),
    sections: sections.filter(({ rows }) => rows.length > 0),
  };
}

function formatRowText({ label, detail, value }) {
  return detail ? `${label} (${detail}): ${value}` : `${label}: ${value}`;
}

/** Returns the result of `createReceipt` as plain text for the share sheet. */
export function formatReceiptText({ heading, total, status, lines, sections }, business) {
  const paragraphs = [
    [`Receipt from ${business.name}`, formatBusinessAddress(business)],
    [heading, ...lines.map(formatRowText), `Total: ${total} (${status.label})`],
    ...sections.map(({ title, rows }) => [title, ...rows.map(formatRowText)].filter(Boolean)),
  ];
  return paragraphs.map((textLines) => textLines.join('\n')).join('\n\n');
}
