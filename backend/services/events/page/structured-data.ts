import { inAmsterdam } from '@buurtbaken/schemas/time';
import { isCalledOff } from '../access.ts';
import type { EventRow } from '../access.ts';

export interface PageFacts {
  url: string;
  imageUrl: string | undefined;
  municipality: string;
}

/** The event in schema.org's terms, for search engines. */
export function structuredData(
  event: EventRow,
  { url, imageUrl, municipality }: PageFacts,
): object {
  const localTime = (instant: Date): string | null =>
    inAmsterdam(instant).toISO({ suppressMilliseconds: true });
  return {
    '@context': 'https://schema.org',
    '@type': 'Event',
    name: event.title,
    description: event.description || undefined,
    url,
    image: imageUrl,
    startDate: localTime(event.startsAt),
    endDate: localTime(event.endsAt),
    eventStatus: `https://schema.org/${isCalledOff(event) ? 'EventCancelled' : 'EventScheduled'}`,
    eventAttendanceMode: 'https://schema.org/OfflineEventAttendanceMode',
    isAccessibleForFree: event.isFree,
    location: {
      '@type': 'Place',
      name: event.place,
      address: {
        '@type': 'PostalAddress',
        addressLocality: municipality,
        addressRegion: event.province,
        addressCountry: 'NL',
      },
      ...(event.hasPin && {
        geo: { '@type': 'GeoCoordinates', latitude: event.lat, longitude: event.lng },
      }),
    },
  };
}
