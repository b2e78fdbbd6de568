import { expect, test } from 'vitest';
import { useApp } from '../support/app';
import { members, noticesOf, report, write } from './support';

const app = useApp();

test('counter drift: two operators remove one comment, and one like is sent twice', async () => {
  const [author, reader] = await members(app, 2);
  const operators = [await app.operator(), await app.operator()];
  const { id } = await write(author);
  const comment = await reader.ok.post(`/posts/${id}/comments`, { body: '광고' });
  const sent = await report(author, 'comment', comment.id);
  await Promise.all([
    ...operators.map((operator) => operator.ok.post(`/admin/reports/${sent.id}/action`)),
    reader.ok.put(`/posts/${id}/like`),
    reader.ok.put(`/posts/${id}/like`),
  ]);
  expect(await noticesOf(reader)).toEqual(['Your comment was removed for breaking our rules']);
  await reader.ok.delete(`/comments/${comment.id}`);
  expect(await author.ok.get(`/posts/${id}`)).toMatchObject({ commentCount: 0, likeCount: 1 });
});

test.each([3, 6])('%i reports at once hide a post and tell its author once', async (count) => {
  const [author, ...reporters] = await members(app, count + 1);
  const { id } = await write(author);
  await Promise.all(reporters.map((member) => report(member, 'post', id)));
  expect((await reporters[0].get(`/posts/${id}`)).status).toBe(404);
  expect(await noticesOf(author)).toHaveLength(1);
});

test('likes and comments that race a deletion leave no fault and no drift', async () => {
  const [author, ...readers] = await members(app, 7);
  const [kept, deleted] = [await write(author), await write(author)];
  const crowd = ({ id }) =>
    readers.flatMap((reader) => [
      reader.put(`/posts/${id}/like`),
      reader.post(`/posts/${id}/comments`, { body: '네' }),
    ]);
  const answers = await Promise.all([
    ...crowd(deleted),
    author.delete(`/posts/${deleted.id}`),
    ...crowd(kept),
  ]);
  expect(answers.filter(({ status }) => status !== 200 && status !== 404)).toEqual([]);
  expect(await author.ok.get(`/posts/${kept.id}`)).toMatchObject({ commentCount: 6, likeCount: 6 });
  expect(await app.audit()).toEqual([]);
});
