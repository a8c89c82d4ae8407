import { ERROR_STATUS } from '@buurtbaken/schemas/errors';
import { ApiError } from '@/lib/api-error';
import { errorText, fieldErrorText } from '@/lib/error-text';
import { createFormat } from '@/lib/format';
import { whereabouts } from '@/lib/place-name';
import { LOCALE_FILES } from '@/locales';
import { useLanguageChoice } from '@/store/language';

function flatten(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}
const textsIn = (language) => LOCALE_FILES.flatMap((file) => flatten(file[language]));

afterEach(() => useLanguageChoice.setState({ choice: null }));

test('no two features define the same text', () => {
  const keys = textsIn('nl').map(([key]) => key);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('both languages fill in the same values', () => {
  const valuesIn = (language) =>
    Object.fromEntries(
      textsIn(language).map(([key, text]) => [key, new Set(text.match(/%\{(?!count)\w+\}/g))]),
    );
  expect(valuesIn('en')).toEqual(valuesIn('nl'));
});

test.each(['nl', 'en'])('every error code has a whole sentence in %s', (choice) => {
  useLanguageChoice.setState({ choice });
  const sentences = Object.keys(ERROR_STATUS).map((code) => errorText(new ApiError(code)));
  expect(sentences.filter((sentence) => !/^[^[%]+\.$/.test(sentence))).toEqual([]);
});

test('a limit says when the action is possible again', () => {
  expect(errorText(new ApiError('report_limit', { retryAt: '2020-06-06T12:30:00Z' }))).toMatch(
    /^You can post at most 5 reports an hour\. .* 6 Jun 2020, 14:30\.$/,
  );
});

test('a field error from a newer server still reads as a sentence', () => {
  expect(fieldErrorText({ code: 'yet_unknown' })).toBe("This isn't filled in correctly.");
});

test.each([
  ['Wagenweg', 'Wijk 02 Overwhere', 'Overwhere, Purmerend, Noord-Holland'],
  ['Overwhere', 'Wijk 02 Overwhere', 'Purmerend, Noord-Holland'],
  ['Wagenweg', 'Wijk 02', 'Wijk 02, Purmerend, Noord-Holland'],
])('%s in "%s" lies in %s', (name, districtName, text) => {
  const place = { name, districtName, municipality: 'Purmerend', province: 'Noord-Holland' };
  expect(whereabouts(place)).toBe(text);
});

describe('formatting', () => {
  // Friday 4 June, 23:45 in Amsterdam.
  const now = new Date('2027-06-04T21:45:00Z');
  const [dutch, english] = [createFormat('nl', now), createFormat('en', now)];

  test("days and times are Amsterdam's", () => {
    expect(english.day('2027-06-04T22:30:00Z')).toBe('Tomorrow');
    expect(english.time('2027-06-04T22:30:00Z')).toBe('00:30');
    expect(dutch.date('2027-06-05', 'long')).toBe('zaterdag 5 juni');
  });

  test('a date has its year only when it is far off', () => {
    expect(dutch.date('2028-01-05', 'long')).toBe('woensdag 5 januari');
    expect(dutch.date('2028-06-05', 'long')).toBe('maandag 5 juni 2028');
    expect(dutch.time('2028-06-05T10:00:00Z')).toBe('12:00');
  });

  test.each([
    ['2027-06-04T21:50:00Z', 'just now'],
    ['2027-06-04T21:40:00Z', '5 min ago'],
    ['2027-06-04T20:00:00Z', '1 hour ago'],
    ['2027-06-02T20:00:00Z', '2 days ago'],
    ['2027-04-02T20:00:00Z', '2 Apr'],
    ['2025-04-02T20:00:00Z', '2 Apr 2025'],
  ])('%s is "%s"', (instant, text) => {
    expect(english.relative(instant)).toBe(text);
  });

  test.each([
    [3, '10 m'],
    [254, '250 m'],
    [997, '1,0 km'],
    [1240, '1,2 km'],
    [12_400, '12 km'],
  ])('%d metres is "%s"', (meters, text) => {
    expect(dutch.distance(meters)).toBe(text.replace(' ', '\u00a0'));
  });
});
