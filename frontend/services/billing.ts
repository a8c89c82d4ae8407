import {
  LOCAL_SUBSCRIPTION_DAYS,
  subscription,
  type Subscription,
} from '@buurtbaken/schemas/subscription';
import { api } from './api';

export interface Price {
  amount: number;
  /** ISO 4217, such as `EUR`. */
  currency: string;
  days: number;
  /** False when buying moves no money. */
  isCharged: boolean;
}

/** What the app needs of a store. Each action resolves to the subscription as it then stands. */
export interface BillingService {
  getPrice(): Promise<Price>;
  buy(): Promise<Subscription>;
  restore(): Promise<Subscription>;
  cancel(): Promise<Subscription>;
}

/** The local version: a fixed price, and our own server switches the subscriber flag. */
export const billing: BillingService = {
  getPrice: async () => ({
    amount: 2.99,
    currency: 'EUR',
    days: LOCAL_SUBSCRIPTION_DAYS,
    isCharged: false,
  }),
  buy: () => api.post('/subscription', subscription),
  restore: () => api.get('/subscription', subscription),
  cancel: () => api.delete('/subscription', subscription),
};
