import * as z from 'zod';

export const serverInfo = z.object({
  version: z.string(),
  mode: z.enum(['local', 'production']),
  /** Where links that residents share should point. */
  publicUrl: z.string(),
  /** True where sign-in codes are printed in the server's terminal, not mailed. */
  printsCodes: z.boolean(),
  demoEmail: z.string().nullable(),
});
export type ServerInfo = z.infer<typeof serverInfo>;
