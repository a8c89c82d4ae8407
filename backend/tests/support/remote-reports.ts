import { METERS_PER_DEGREE } from '@buurtbaken/schemas/geo';

export const north = ({ lat, lng }, meters) => ({ lat: lat + meters / METERS_PER_DEGREE, lng });

/** Posts a report at the author's home. */
export const postReport = (author, fields = {}) =>
  author.post('/reports', {
    category: 'nuisance',
    title: 'Loud music on the square',
    ...author.home,
    ...fields,
  });
