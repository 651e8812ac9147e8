import { pathToFileURL } from 'node:url';
import { SettingsError } from '../platform/settings';
import type { PaymentProvider } from '../ports/payment-provider';

const METHOD_NAMES = ['createPayment', 'confirm', 'capture', 'refund', 'getPayment'] as const;

interface ProviderModule {
  createPaymentProvider?: () => Partial<PaymentProvider> | Promise<Partial<PaymentProvider>>;
}

function createModuleError(problem: string): SettingsError {
  return new SettingsError([`PAYMENT_PROVIDER_MODULE: ${problem}`]);
}

/** `modulePath` is absolute or relative to the working directory. */
export async function loadPaymentProvider(modulePath: string): Promise<PaymentProvider> {
  const providerModule = (await import(pathToFileURL(modulePath).href).catch((error: unknown) => {
    throw createModuleError(`cannot load ${modulePath} (${String(error)})`);
  })) as ProviderModule;
  if (typeof providerModule.createPaymentProvider !== 'function') {
    throw createModuleError(`${modulePath} must export createPaymentProvider`);
  }

  const provider = await providerModule.createPaymentProvider();
  const missingNames = METHOD_NAMES.filter((name) => typeof provider[name] !== 'function');
  if (missingNames.length > 0) {
    throw createModuleError(`the provider lacks ${missingNames.join(', ')}`);
  }
  return provider as PaymentProvider;
}
