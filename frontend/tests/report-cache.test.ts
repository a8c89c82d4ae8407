import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { queryClient } from '@/services/query-client';
import { applyPin, forgetReport, reportKeys } from '@/services/report-cache';

const CREATED = { old: '2027-03-10T10:00:00.000Z', new: '2027-03-10T11:00:00.000Z' };
const pin = (id) => ({ id, category: 'fire', status: 'active', createdAt: CREATED[id] });
const pinsOf = (...ids) => ({ items: ids.map(pin), nextCursor: null, capped: false });

afterEach(() => queryClient.clear());

test.each([
  ['a new pin, on the first load', undefined, () => applyPin(pin('new')), ['new', 'old']],
  ['a new pin, on a refresh', pinsOf('old'), () => applyPin(pin('new')), ['new', 'old']],
  ['a removal, on a refresh', pinsOf('old'), () => forgetReport('old'), []],
])('a slow reply from before %s does not undo it', async (_, initialData, hearNews, ids) => {
  let sendSlowReply;
  const queryFn = jest
    .fn(async () => pinsOf(...ids))
    .mockReturnValueOnce(new Promise((resolve) => (sendSlowReply = resolve)));
  const map = new QueryObserver(queryClient, { queryKey: reportKeys.pins, queryFn, initialData });
  const unsubscribe = map.subscribe(() => undefined);

  hearNews();
  sendSlowReply(pinsOf('old'));

  await waitFor(() => expect(queryFn).toHaveBeenCalledTimes(2));
  await waitFor(() =>
    expect(map.getCurrentResult()).toMatchObject({
      data: pinsOf(...ids),
      isFetching: false,
      error: null,
    }),
  );
  unsubscribe();
});

test.each([
  [['new', 'old'], 'old'],
  [['new', 'old'], 'new'],
  [['new'], 'old'],
  [['old'], 'new'],
])('the pins %j stay newest first after news of "%s"', (ids, changed) => {
  queryClient.setQueryData(reportKeys.pins, pinsOf(...ids));
  applyPin(pin(changed));
  expect(queryClient.getQueryData(reportKeys.pins)).toEqual(pinsOf('new', 'old'));
});
