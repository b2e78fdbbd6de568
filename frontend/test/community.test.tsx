import {
  addComment,
  addPost,
  getPost,
  listComments,
  listPosts,
} from '@dodam/domain/endpoints/community/posts';
import { suspended } from '@dodam/domain/refusals/account';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launch, press, storeSignIn } from './support/app';
import { device } from './support/device';
import { mangwon, pageOf, server } from './support/server';

// Stands in for the editor's page: it answers pell's question for its content.
const mockPage = { html: '' };
jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function WebView({ ref, onMessage, onLoad }: any) {
    useImperativeHandle(ref, () => ({
      postMessage(message: string) {
        const data = JSON.stringify({ type: 'CONTENT_HTML_RESPONSE', data: mockPage.html });
        if (JSON.parse(message).name === 'postHtml') setTimeout(() => onMessage({ nativeEvent: { data } }));
      },
    }));
    return <View testID="editor" onLoad={onLoad} />;
  }
  return { WebView };
});

const post = {
  id: 'first',
  authorId: 'dal',
  author: { nickname: 'Dal', stage: 'newborn' },
  neighborhood: mangwon,
  stageTag: 'newborn',
  title: 'Bath time',
  excerpt: 'A warm towel',
  bodyHtml: '<ol><li>A <b>warm</b> towel &lt;3</li></ol>',
  images: [],
  likeCount: 0,
  commentCount: 0,
  createdAt: new Date().toISOString(),
  editedAt: null,
};

beforeEach(() => {
  storeSignIn();
  server.on(listPosts, () => pageOf([]));
  server.on(getPost, () => post);
  server.on(listComments, () => pageOf([]));
});

test('a post is drawn as native text, and a comment whose reply was lost goes again under the same key', async () => {
  server.on(addComment, () => ({ id: 'comment' }));
  server.loseNextReplyOf = addComment;
  launch('/posts/first');
  expect(await screen.findByText('A warm towel <3')).toBeOnTheScreen();
  expect(screen.getByText('1.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Write a comment'), 'Thank you');
  await press('Send');
  await screen.findByText(/could not reach Dodam/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
  await press('Send');
  await waitFor(() => expect(screen.getByLabelText('Write a comment')).toHaveDisplayValue(''));
  const keys = server.callsTo(addComment).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('Post sends what the editor holds at that moment, and a refusal keeps the draft', async () => {
  server.on(addPost, () => {
    throw suspended();
  });
  launch('/community');
  await screen.findByText('Be the first to post in your neighborhood.');
  await press('Write');
  const editor = await screen.findByTestId('editor');
  await act(async () => editor.props.onLoad());
  fireEvent.changeText(screen.getByLabelText('Title'), '질문');
  mockPage.html = '한글';
  await press('Post');

  expect(await screen.findByText(/Your account is suspended/)).toBeOnTheScreen();
  const sent = { title: '질문', bodyHtml: '한글', images: [], stageTag: 'toddler' };
  expect(server.callsTo(addPost)[0].body).toEqual(sent);
  expect(JSON.parse(device.database.items.get('saved.parent.draft.new')!)).toEqual(sent);
});
