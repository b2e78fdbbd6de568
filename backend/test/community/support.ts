export const POST = {
  title: '일요일 소아과',
  bodyHtml: '<p>문 여는 곳 있나요?</p>',
  images: [],
  stageTag: 'toddler',
};

export const write = (member, fields = {}) => member.ok.post('/posts', { ...POST, ...fields });

export const report = (member, targetType: string, targetId: string) =>
  member.ok.post('/reports', { targetType, targetId, reason: 'Advertising' });

export const members = (app, count: number) => Promise.all(Array.from({ length: count }, () => app.member()));

/** Three new members report it. */
export async function reportThrice(app, targetType: string, targetId: string) {
  const reports = [];
  for (const member of await members(app, 3)) reports.push(await report(member, targetType, targetId));
  return reports;
}

export const idsAt = async (member, url: string) => (await member.ok.get(url)).items.map(({ id }) => id);

export const noticesOf = async (member) => (await member.ok.get('/inbox')).items.map(({ title }) => title);
