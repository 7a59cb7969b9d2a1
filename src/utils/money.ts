import { BigNumber } from 'bignumber.js';

// A decimal keypad has a comma or a point, depending on the phone's region.
const AMOUNT_PATTERN = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/;

// Constructing a formatter costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(cents: number, currency: string): string {
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency, minimumFractionDigits: 2 });
  formatters.set(currency, formatter);
  return formatter.format(cents / 100);
}

/** Returns "$" for USD, and the code for a currency without a symbol. */
export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency).replace(/[\d.\s]/g, '');
}

/** Returns "1234.50", the form that `parseCents` reads. */
export function formatAmount(cents: number): string {
  return new BigNumber(cents).shiftedBy(-2).toFixed(2);
}

/** Returns null unless `text` is an unsigned amount with at most two decimals. */
export function parseCents(text: string): number | null {
  const amount = text.trim();
  if (!AMOUNT_PATTERN.test(amount)) return null;
  return new BigNumber(amount.replace(',', '.')).shiftedBy(2).toNumber();
}
