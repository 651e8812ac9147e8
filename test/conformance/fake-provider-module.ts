import { FakePaymentProvider } from '@chef-hire/dev/stand-ins/fake-payment-provider';

export function createPaymentProvider() {
  return new FakePaymentProvider();
}
