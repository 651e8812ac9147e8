import { scaleAmount } from '../money/amounts';

export const SERVICE_FEE_PERCENT = 5;
export const DELIVERY_FEE_LABEL = 'Delivery';
const METERS_PER_KM = 1000;

export interface DeliveryRates {
  baseFee: number;
  feePerKm: number;
}

interface PricedLine {
  unitPrice: number;
  quantity: number;
}

export interface OrderTotals {
  subtotal: number;
  deliveryFee: number;
  serviceFee: number;
  tip: number;
  total: number;
}

export function computeSubtotal(lines: readonly PricedLine[]): number {
  return lines.reduce((sum, line) => sum + line.unitPrice * line.quantity, 0);
}

export function computeServiceFee(subtotal: number): number {
  return scaleAmount(subtotal, SERVICE_FEE_PERCENT, 100);
}

export function computeTip(subtotal: number, tipPercent: number): number {
  return scaleAmount(subtotal, tipPercent, 100);
}

export function computeDeliveryFee(rates: DeliveryRates, roadDistanceMeters: number): number {
  return rates.baseFee + scaleAmount(rates.feePerKm, Math.round(roadDistanceMeters), METERS_PER_KM);
}

export function computeOrderTotals(
  lines: readonly PricedLine[],
  deliveryFee: number,
  tip: number,
): OrderTotals {
  const subtotal = computeSubtotal(lines);
  const serviceFee = computeServiceFee(subtotal);
  return {
    subtotal,
    deliveryFee,
    serviceFee,
    tip,
    total: subtotal + deliveryFee + serviceFee + tip,
  };
}

export function listOrderPriceLines(
  totals: Omit<OrderTotals, 'total'>,
): { label: string; amount: number }[] {
  return [
    { label: 'Subtotal', amount: totals.subtotal },
    { label: DELIVERY_FEE_LABEL, amount: totals.deliveryFee },
    { label: `Service fee (${SERVICE_FEE_PERCENT}%)`, amount: totals.serviceFee },
    ...(totals.tip > 0 ? [{ label: 'Tip', amount: totals.tip }] : []),
  ];
}
