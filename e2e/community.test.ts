import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { photo } from './support/api';
import { control, fill, gone, see, shoot, tap, text, useDemo } from './support/app';

const demo = useDemo('--empty');

const bodyOf = (page: Page) => page.frameLocator('iframe').getByRole('textbox', { name: 'Text' });
const post = (author, title: string, fields = {}) =>
  author.post('/posts', { title, bodyHtml: '<p>Hello, neighbors</p>', stageTag: 'toddler', ...fields });

test('acceptance check 6: a post fills an empty feed, and tops it for neighbors', async () => {
  const yeonnam = { neighborhoodId: '1144071000' };
  const neighbor = await demo.member({ ...yeonnam, nickname: 'Bori dad' });
  const page = await demo.open(await demo.member(yeonnam), { path: '/community' });
  await see(page, 'Be the first to post in your neighborhood.');
  await shoot(page, 'community-empty');
  await post(neighbor, 'An earlier post');

  await tap(page, 'Write');
  await tap(page, /^Post$/);
  await see(page, 'This is required.');
  await fill(page, 'Title', 'Which clinic is open on Sunday?');
  await bodyOf(page).click();
  await page.keyboard.type('A fever since ');
  await tap(page, 'Bold', 'checkbox');
  await page.getByRole('checkbox', { name: 'Bold', checked: true }).waitFor();
  await page.keyboard.type('this morning');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await chooser.setFiles(await Promise.all(Array.from({ length: 7 }, () => photo())));
  await control(page, 'Remove photo 5').waitFor();
  await gone(page, 'Wait for the photos');
  await shoot(page, 'community-editor');
  await tap(page, /^Post$/);
  await see(page, 'An earlier post');

  const theirs = await demo.open(neighbor, { path: '/community' });
  await see(theirs, 'An earlier post');
  const topOf = async (title: string) => (await text(theirs, title).boundingBox())!.y;
  expect(await topOf('Which clinic')).toBeLessThan(await topOf('An earlier post'));
  const [saved] = (await neighbor.get('/posts')).items;
  expect([saved.bodyHtml, saved.images.length]).toEqual([expect.stringContaining('<b>this morning</b>'), 5]);

  const elsewhere = await demo.open(await demo.member({ neighborhoodId: '1144066000' }), {
    path: '/community',
  });
  await see(elsewhere, 'Be the first to post');
  await tap(elsewhere, 'Show posts from');
  await tap(elsewhere, 'All neighborhoods', 'radio');
  await see(elsewhere, 'Which clinic');
});

test('acceptance check 7: three reports take a post off the feed and into the queue', async () => {
  const author = await demo.member({ nickname: 'Seller' });
  await post(author, 'Cheap formula, message me', { images: [await author.upload('post')] });
  let page!: Page;
  for (let reporter = 1; reporter <= 3; reporter++) {
    page = await demo.open(await demo.member(), { path: '/community' });
    await tap(page, /Cheap formula/);
    await tap(page, /^More$/);
    await tap(page, 'Report post');
    await tap(page, 'Spam or advertising', 'radio');
    await shoot(page, 'community-report');
    await tap(page, 'Send report');
    await see(page, 'Thank you.');
  }
  await see(page, 'This post is not available');
  await tap(page, /^Back$/);
  await see(page, 'Be the first to post');

  const desk = await demo.open(await demo.member({}, 'admin@example.com'), { path: '/admin' });
  await tap(desk, 'Reports: 1');
  await see(desk, 'Cheap formula, message me');
  await see(desk, '3 reports');
  await shoot(desk, 'desk-reports');
  await tap(desk, /^Dismiss$/);
  await see(desk, 'No reports here');
  await page.reload();
  await see(page, 'Cheap formula, message me');
});

test('Hangul composition: autosave and Post in mid-syllable leave the text whole', async () => {
  const author = await demo.member();
  const page = await demo.open(author, { path: '/community/write' });
  const ime = await page.context().newCDPSession(page);
  async function compose(...steps: string[]) {
    for (const step of steps) {
      await ime.send('Input.imeSetComposition', { text: step, selectionStart: 1, selectionEnd: 1 });
      await page.waitForFunction(
        (typed) => Object.values(localStorage).some((value) => value.includes(typed)),
        step,
      );
    }
  }
  await fill(page, 'Title', 'Hangul');
  await bodyOf(page).click();
  await compose('ㅎ', '하', '한');
  await ime.send('Input.insertText', { text: '한' });
  await compose('ㄱ', '그');
  await ime.send('Input.imeSetComposition', { text: '글', selectionStart: 1, selectionEnd: 1 });
  await tap(page, /^Post$/);
  await see(page, 'Your post is up');
  expect((await author.get('/posts')).items[0].excerpt).toBe('한글');
});

test('a draft written offline survives a restart, and a failed photo can be sent again', async () => {
  const page = await demo.open(await demo.member(), { path: '/community/write' });
  await bodyOf(page).waitFor();
  await page.context().setOffline(true);
  await see(page, 'Your draft is saved on this device');
  await bodyOf(page).fill('Written in a tunnel');
  await see(page, 'Draft saved');
  expect(await control(page, /^Post$/).isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await page.reload();
  await see(page, 'We kept your draft.');
  await see(bodyOf(page), 'Written in a tunnel');

  await page.route('**/uploads*', (route) => route.fulfill({ status: 500 }), { times: 1 });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photos')]);
  await chooser.setFiles(await photo());
  await tap(page, 'Upload photo 1 again');
  await fill(page, 'Title', 'Tunnel');
  await tap(page, /^Post$/);
  await see(page, 'Your post is up');
  await demo.visit(page, '/community/write');
  expect(await bodyOf(page).textContent()).toBe('');
});

test('search, like, comment, edit, delete, block and unblock', async () => {
  const [author, reader] = [await demo.member({ nickname: 'Dal' }), await demo.member()];
  const { id } = await post(author, 'Bath time without tears');
  const page = await demo.open(reader, { path: '/community' });
  await tap(page, 'Search posts');
  await fill(page, 'Search posts', 'bath');
  await tap(page, /Bath time/);
  await tap(page, 'Like, 0 likes');
  await control(page, 'Take back my like, 1 like').waitFor();
  await fill(page, 'Write a comment', 'Wrm towel');
  await tap(page, 'Send');
  await tap(page, 'More for Haru mom');
  await tap(page, 'Edit');
  await fill(page, 'Edit comment', 'Warm towel');
  await tap(page, 'Save');
  await see(page, 'edited');

  const own = await demo.open(author, { path: '/inbox' });
  await tap(own, /New comment on your post/);
  await see(own, 'Warm towel');
  await tap(own, /^More$/);
  await tap(own, 'Edit');
  await see(bodyOf(own), 'Hello, neighbors');
  await fill(own, 'Title', 'Bath time, solved');
  await tap(own, 'Save');
  await control(own, 'Bath time, solved', 'heading').waitFor();

  await tap(page, /^More$/);
  await tap(page, 'Block Dal');
  await tap(page, /^Block$/);
  await see(page, 'No posts match');
  await demo.visit(page, '/settings');
  await tap(page, 'Blocked');
  await tap(page, 'Unblock Dal');
  await see(page, 'You have blocked nobody');

  await tap(own, /^More$/);
  await tap(own, 'Delete');
  await see(own, 'Delete this post?');
  await tap(own, 'Delete');
  await control(own, 'Notifications', 'heading').waitFor();
  await expect(reader.get(`/posts/${id}`)).rejects.toThrow('404');
});
