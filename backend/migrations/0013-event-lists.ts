const DATE_COLUMNS = 'series_id, state, going_count, pin_lat, pin_lng';

export const eventLists: readonly string[] = [
  // `to_json` depends on settings for some types. For text it does not.
  `create function json_text(value text) returns text language sql immutable parallel safe
    return coalesce(to_json(value)::text, 'null')`,
  `alter table event_series add column card_fields text not null generated always as (
    '"seriesId":"' || id::text || '","organizerId":' || json_text(author_id::text) ||
    ',"title":' || json_text(title) || ',"category":' || json_text(category) ||
    ',"scope":' || json_text(scope) || ',"allDay":' || all_day::text ||
    ',"repeatEvery":' || json_text(repeat_every) || ',"place":' || json_text(place) ||
    ',"province":' || json_text(province) ||
    case when has_pin then ',"lat":' || lat::text || ',"lng":' || lng::text
      else ',"lat":null,"lng":null' end ||
    ',"price":' || json_text(price) || ',"isFree":' || is_free::text ||
    ',"capacity":' || coalesce(capacity::text, 'null')
  ) stored`,
  // With the area in the same index, a common piece of a word no longer finds the whole country.
  `drop index event_series_by_text`,
  `create index event_series_by_text on event_series using gin (
    (array[municipality_id, case scope when 'regional' then province end]), search_text gin_trgm_ops,
    to_tsvector('simple', search_text))`,
  `create index photos_of_events on photos (holder_id) include (id, withheld)
    where holder_type = 'event'`,
  `create index events_local_by_going on events (municipality_id, (-going_count), starts_at, id, ends_at)
    include (${DATE_COLUMNS}) where state = 'scheduled'`,
  `create index events_regional_by_going on events (province, (-going_count), starts_at, id, ends_at)
    include (${DATE_COLUMNS}) where state = 'scheduled' and scope = 'regional'`,
  `create index events_local_by_pin on events (municipality_id, pin_lat, pin_lng, starts_at, ends_at)
    include (id, series_id, state, going_count) where state = 'scheduled'`,
  `create index events_regional_by_pin on events (province, pin_lat, pin_lng, starts_at, ends_at)
    include (id, series_id, state, going_count) where state = 'scheduled' and scope = 'regional'`,
];
