import type { Billing } from '@/services/billing/billing';

export const billing: Billing = {};
