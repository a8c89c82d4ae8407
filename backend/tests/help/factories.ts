import { expect } from 'vitest';

export const helpDraft = (fields = {}) => ({
  type: 'request',
  category: 'tools',
  title: 'Ladder te leen gezocht',
  description: 'Voor de dakgoot.',
  ...fields,
});

export async function postHelp(author, fields = {}) {
  const { status, body } = await author.post('/help-posts', helpDraft(fields));
  expect({ status, body }).toMatchObject({ status: 201 });
  return body;
}

export async function helpIds(resident, query = {}) {
  return (await resident.get('/help-posts', query)).body.items.map(({ id }) => id);
}
