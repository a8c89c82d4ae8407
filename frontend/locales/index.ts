import { account } from './account';
import { alerts } from './alerts';
import { chat } from './chat';
import { common } from './common';
import { errors } from './errors';
import { eventOrganizing } from './event-organizing';
import { events } from './events';
import { feedback } from './feedback';
import { game } from './game';
import { help } from './help';
import { map } from './map';
import { moderation } from './moderation';
import { news } from './news';
import { onboarding } from './onboarding';
import { photos } from './photos';
import { privacy } from './privacy';
import { reportCategories } from './report-categories';
import { reportForm } from './report-form';
import { reports } from './reports';
import { subscription } from './subscription';

export const LOCALE_FILES = [
  account,
  alerts,
  chat,
  common,
  errors,
  eventOrganizing,
  events,
  feedback,
  game,
  help,
  map,
  moderation,
  news,
  onboarding,
  photos,
  privacy,
  reportCategories,
  reportForm,
  reports,
  subscription,
] as const;

type Plural = { one: string; other: string };

type Paths<Tree> = Tree extends unknown
  ? {
      [Key in keyof Tree & string]: Tree[Key] extends string | Plural
        ? Key
        : `${Key}.${Paths<Tree[Key]>}`;
    }[keyof Tree & string]
  : never;

/** The dotted path of a text, such as `common.cancel`. */
export type TextKey = Paths<(typeof LOCALE_FILES)[number]['nl']>;
