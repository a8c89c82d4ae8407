import type { Generated } from 'kysely';

export interface FeedbackTables {
  feedback: { id: Generated<string>; userId: string; text: string; createdAt: Date };
}
