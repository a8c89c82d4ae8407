import type { FieldError } from '@buurtbaken/schemas/errors';
import {
  PHOTO_MAX_BYTES,
  REPORTS_PER_HOUR,
  VISIBLE_RADIUS_METERS,
} from '@buurtbaken/schemas/limits';
import { HOME_CHANGES_PER_DAY } from '@buurtbaken/schemas/users';
import { currentLanguage } from '@/store/language';
import { ApiError } from './api-error';
import { createFormat } from './format';
import { isTextKey, translate } from './i18n';

const LIMITS = {
  areaKilometers: VISIBLE_RADIUS_METERS / 1000,
  homeChanges: HOME_CHANGES_PER_DAY,
  photoMegabytes: PHOTO_MAX_BYTES / 1024 / 1024,
  reportsPerHour: REPORTS_PER_HOUR,
};

/** The one place where a failure becomes a sentence. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return translate('errors.internal');
  const sentence = translate(`errors.${error.code}`, LIMITS);
  if (!error.retryAt) return sentence;
  const when = createFormat(currentLanguage(), new Date()).when(error.retryAt);
  return `${sentence} ${translate('errors.possibleAgain', { when })}`;
}

export function fieldErrorText({ code, limit }: FieldError): string {
  const key = [`fields.${code}`, `errors.${code}`].find(isTextKey) ?? 'fields.invalid';
  return translate(key, { ...LIMITS, limit: limit ?? '' });
}
