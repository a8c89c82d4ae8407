-- An installed region as release 0.1.0 wrote it: one square neighbourhood, postcode and tile.
pragma user_version = 1;
create table facts (name text primary key, json text not null);
create table areas (id text primary key, neighborhood text, bounds text, adjacent_ids text);
create table shapes (id text primary key, shape blob not null);
create table postcodes (code text primary key, lat real, lng real, area_id text) without rowid;
create table tiles (id integer primary key, data blob not null);

insert into facts values
  ('id', '"installed-41ce363458d9"'),
  ('basemap', '{"minZoom":0,"maxZoom":15,"streetBounds":[5,52,5.02,52.02],"attribution":[{"text":"© OpenStreetMap","url":"https://www.openstreetmap.org/copyright"}],"version":"42cec5065aa3"}'),
  ('overview', '[{"type":"Feature","layer":"places","geometry":{"type":"Point","coordinates":[5.01,52.01]},"properties":{"kind":"locality","name":"Proefdorp"}}]');
insert into areas values ('BU05180000', '{"id":"BU05180000","name":"Centrum","districtName":"Binnenstad","municipalityId":"GM0518","municipality":"Proefdorp","province":"Utrecht","newsCoverage":"full","center":{"lat":52.01,"lng":5.01},"isSample":false}', '[5,52,5.02,52.02]', '[]');
insert into shapes values ('BU05180000', x'010000000100000005000000404b4c000075190360994c000075190360994c0020c31903404b4c0020c31903404b4c0000751903');
insert into postcodes values ('2511 AA', 52.005, 5.006, 'BU05180000'), ('2511', 52.005, 5.006, 'BU05180000');
insert into tiles values (0, cast('stored tile' as blob));
