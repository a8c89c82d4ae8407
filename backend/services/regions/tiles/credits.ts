export const CREDITS = {
  openStreetMap: { text: '© OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  protomaps: { text: 'Protomaps', url: 'https://protomaps.com' },
  cbs: { text: '© CBS, Kadaster', url: 'https://www.cbs.nl' },
  geoNames: { text: '© GeoNames', url: 'https://www.geonames.org' },
  naturalEarth: { text: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
} as const;
