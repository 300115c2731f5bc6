import Clock from 'lucide-react-native/icons/clock';

export const PURCHASE_NOTICES = {
  pending: {
    tone: 'watch',
    icon: Clock,
    title: 'Payment pending',
    message: 'The ads go away once the store confirms your payment. You can close the app.',
  },
  cancelled: { tone: 'info', message: 'Cancelled. You have not been charged.' },
  notOwned: {
    tone: 'info',
    title: 'Nothing to restore',
    message: 'Check that this phone uses the store account that you paid with.',
  },
  buyFailed: {
    tone: 'warning',
    title: 'The purchase did not finish',
    message: 'Check your connection and try again. If you were charged, tap Restore purchase.',
  },
  restoreFailed: {
    tone: 'warning',
    title: 'Could not restore',
    message: 'Check your connection and try again.',
  },
  refunded: {
    tone: 'info',
    title: 'Your purchase was refunded',
    message: 'Ads are shown again.',
  },
  rejected: {
    tone: 'warning',
    title: 'The store did not confirm your purchase',
    message: 'If you were charged, tap Restore purchase or ask the store for a refund.',
  },
} as const;
