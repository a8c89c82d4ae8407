import type { Feature } from '@/app/navigation/feature';

export const game: Feature = {};
