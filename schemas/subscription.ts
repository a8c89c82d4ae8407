import * as z from 'zod';

/** How long a purchase through local billing lasts. */
export const LOCAL_SUBSCRIPTION_DAYS = 30;

export const subscription = z.object({
  isSubscriber: z.boolean(),
  expiresAt: z.string().nullable(),
  /** False where the operator has not switched billing on. */
  onSale: z.boolean(),
});
export type Subscription = z.infer<typeof subscription>;
