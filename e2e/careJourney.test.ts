import { addDays, DAY, HOUR, koreanDate, koreanInstant, plus } from '@dodam/domain/rules/time';
import { formatWon } from '@dodam/domain/rules/won';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import * as bookingEn from '../frontend/libs/i18n/care/booking/en';
import * as bookingKo from '../frontend/libs/i18n/care/booking/ko';
import * as findingEn from '../frontend/libs/i18n/care/finding/en';
import * as findingKo from '../frontend/libs/i18n/care/finding/ko';
import * as sessionEn from '../frontend/libs/i18n/care/session/en';
import * as sessionKo from '../frontend/libs/i18n/care/session/ko';
import { HOME, photo } from './support/api';
import { control, fill, gone, see, shoot, tap, text, useDemo } from './support/app';
import { approvedCaregiver, requestFor } from './support/caregivers';

const demo = useDemo('--empty');

const CARD = {
  allergens: ['egg'],
  medicine: 'Syrup at 19:00',
  routine: 'Bed at 20:00',
  emergencyContact: { name: 'Grandma', phone: '010-2222-3333' },
  acceptHealthNotes: true,
};

const languages = [
  {
    language: 'en',
    name: 'Sunny',
    t: { finding: findingEn.en, booking: bookingEn.en, session: sessionEn.en },
    words: {
      care: 'Care',
      back: 'Back',
      photo: 'Add photos',
      uploading: 'Uploading',
      stars: '5 stars',
      paid: 'Paid so far ₩40,500',
    },
  },
  {
    language: 'ko',
    name: '햇살',
    t: { finding: findingKo.ko, booking: bookingKo.ko, session: sessionKo.ko },
    words: {
      care: '돌봄',
      back: '뒤로',
      photo: '사진 추가',
      uploading: '올리는 중',
      stars: '별 5개',
      paid: '지금까지 40,500원 받음',
    },
  },
] as const;

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).last().click();

async function family() {
  const parent = await demo.member();
  const birthDate = addDays(koreanDate(await demo.now()), -430);
  const child = await parent.post('/me/children', { name: 'Haru', birthDate });
  await parent.put(`/me/children/${child.id}/care-card`, CARD);
  return parent;
}

test.for(languages)(
  'a parent and a caregiver go from search to review and payout ($language)',
  async (run) => {
    const { language, name, words } = run;
    const { finding, booking, session } = run.t;
    const won = (amount: number) => formatWon(amount, language);
    const picture = (page: Page, screen: string) => shoot(page, `care-${language}-${screen}`);
    const caregiver = await approvedCaregiver(demo, name);
    const parent = await family();
    const home = await demo.open(parent, { language });

    await tap(home, words.care, 'tab');
    await press(home, finding.search.date);
    await picture(home, 'when');
    await press(home, finding.search.show);
    await see(home, finding.card.total(won(45_000)));
    await picture(home, 'search');
    await tap(home, new RegExp(name));
    await see(home, '08:00–22:00');
    await picture(home, 'profile');
    await press(home, finding.profile.request);
    await see(home, finding.request.estimate);
    await picture(home, 'request');
    await fill(home, finding.request.notes, 'Dinner is in the fridge');
    await press(home, finding.request.sendFor(won(45_000)));
    await see(home, booking.headlines.parent.requested(name));

    const away = await demo.open(caregiver, { language, path: '/bookings' });
    await tap(away, /Haru mom/);
    await see(away, 'Dinner is in the fridge');
    expect(await text(away, HOME.line1).count()).toBe(0);
    await picture(away, 'asked');
    await press(away, booking.actions.accept);
    await see(away, booking.questions.accept('', '').title);
    await press(away, booking.actions.accept);
    await see(home, booking.headlines.parent.accepted(name));
    await picture(home, 'accepted');

    await tap(away, session.sheet.of('Haru'));
    await see(away, CARD.medicine);
    await picture(away, 'card');
    await press(away, session.sheet.confirm);
    await gone(home, session.sheet.unread.parent);
    await press(away, words.back);

    await press(home, session.messages.open);
    await fill(home, session.messages.label, 'The door code is <b>1234</b>');
    await press(home, session.messages.send);
    await press(away, session.messages.openUnread(1));
    await see(away, 'The door code is <b>1234</b>');
    await fill(away, session.messages.label, '네, 곧 뵐게요');
    await press(away, session.messages.send);
    await see(home, '네, 곧 뵐게요');
    await picture(home, 'messages');
    for (const page of [home, away]) await press(page, words.back);

    const [{ startAt, endAt }] = (await parent.get('/bookings')).items;
    await demo.moveClock(startAt);
    await press(away, booking.actions.start);
    await see(home, booking.headlines.parent.in_progress(name, 'Haru'));
    await demo.moveClock(plus(startAt, HOUR));
    await press(away, session.log.add(session.log.buttons.meal));
    await see(home, session.log.entries.meal);
    await press(away, session.log.add(session.log.buttons.diaper));
    await see(home, session.log.entries.diaper);
    await see(away, session.log.entries.diaper);
    await press(away, session.log.takeBack);
    await press(away, session.log.remove.action);
    await gone(home, session.log.entries.diaper);
    await press(away, session.log.withNote);
    await tap(away, session.log.buttons.play, 'radio');
    await fill(away, new RegExp(`^${session.log.note}$`), 'Built a tower');
    const chooser = away.waitForEvent('filechooser');
    await press(away, words.photo);
    const uploaded = away.waitForResponse(/\/uploads\?/);
    await (await chooser).setFiles(await photo());
    await uploaded;
    await away.getByLabel(words.uploading).waitFor({ state: 'detached' });
    await press(away, session.log.save);
    await see(home, 'Built a tower');
    await home.getByAltText(session.log.photo).waitFor();
    await picture(home, 'in-progress');
    await picture(away, 'working');

    await demo.moveClock(endAt);
    await press(away, booking.actions.complete);
    await see(away, booking.questions.complete.title);
    await press(away, booking.actions.complete);
    await press(home, booking.actions.review);
    await press(home, booking.review.send);
    await see(home, booking.review.noRating);
    await tap(home, words.stars, 'radio');
    await fill(home, new RegExp(`^${booking.review.label}`), 'Asleep by eight.');
    await picture(home, 'review');
    await press(home, booking.review.send);
    await see(away, 'Asleep by eight.');

    await press(home, booking.bookAgain);
    await see(home, finding.request.chooseTime);
    await tap(home, '10:00', 'radio');
    await control(home, finding.request.sendFor(won(45_000))).waitFor();

    await demo.advanceClock(7 * DAY);
    await demo.visit(away, '/earnings');
    await see(away, words.paid);
    expect(await (await demo.operator()).get('/admin/audit')).toEqual({ problems: [] });
  },
);

test('with nobody free, the nearest time is offered; of two who are asked, the first to accept gets it', async () => {
  const [miso] = [await approvedCaregiver(demo, 'Miso'), await approvedCaregiver(demo, 'Juni')];
  await demo.moveClock(koreanInstant(addDays(koreanDate(await demo.now()), 1), '09:00'));
  const parent = await family();
  const page = await demo.open(parent, { path: '/care' });
  await press(page, 'Time');
  await fill(page, 'Start time', '21:00');
  await tap(page, 'See who is free');
  await see(page, 'Nobody is free then');
  await shoot(page, 'care-nearest');
  await page
    .getByRole('button', { name: /19:00–22:00/ })
    .first()
    .click();

  await tap(page, 'Ask up to 3 at once');
  for (const name of [/Miso/, /Juni/]) await tap(page, name, 'checkbox');
  await shoot(page, 'care-choose');
  await tap(page, 'Ask 2 neighbors');
  await control(page, 'Send 2 requests').waitFor();
  await shoot(page, 'care-ask-two');
  await tap(page, 'Send 2 requests');
  await see(page, 'Also asked');

  const [asked] = (await miso.get('/bookings')).items;
  await miso.post(`/bookings/${asked.id}/accept`, {});
  await see(page, 'Accepted', true);
  await see(page, 'Cancelled', true);
  const payments = (await parent.get('/bookings')).items.map(({ paymentState }) => paymentState);
  expect(payments.sort()).toEqual(['none', 'paid']);
});

async function withKeptCard(nickname: string) {
  // Leaves the phone's clock far behind the server's.
  await demo.advanceClock(10 * DAY);
  const caregiver = await approvedCaregiver(demo, nickname);
  const { parent, booking } = await requestFor(demo, caregiver);
  const setCard = (card: object) =>
    parent.put(`/me/children/${booking.childIds[0]}/care-card`, { ...CARD, ...card });
  await setCard({});
  await caregiver.post(`/bookings/${booking.id}/accept`, {});
  const page = await demo.open(caregiver);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain(CARD.medicine);
  return { parent, booking, page, stored, setCard };
}

test('the care card is readable offline without having been opened, and is erased once it expires', async () => {
  const { booking, page, stored } = await withKeptCard('Dasom');
  await demo.cutApi(page);
  await demo.visit(page, '/care');
  await tap(page, 'Haru’s care card');
  for (const detail of ['Egg', CARD.medicine, HOME.line1, 'Grandma', 'Readable offline'])
    await see(page, detail);
  await control(page, 'Call 119').waitFor();
  await shoot(page, 'care-card-offline');

  const untilExpiry = +plus(booking.endAt, DAY) - +(await demo.now());
  await page.clock.setFixedTime(Date.now() + untilExpiry + HOUR);
  await see(page, 'These details are not shared now');
  await expect.poll(stored).not.toContain(CARD.medicine);
  expect(await stored()).not.toContain(HOME.line1);
});

test('a parent’s booking opens offline after a restart, and the saved copy holds no phone number', async () => {
  const { parent, booking } = await withKeptCard('Narae');
  const page = await demo.open(parent, { path: `/bookings/${booking.id}` });
  const saved = () => page.evaluate(() => localStorage.getItem('dodam.data.REACT_QUERY_OFFLINE_CACHE'));
  await expect.poll(saved).toContain('Narae');
  expect(await saved()).toContain('"parentPhone":null,"caregiverPhone":null');
  await demo.cutApi(page);
  await page.reload();
  await see(page, 'Narae is booked');
  await see(page, "You're offline.");
});

test('a changed care card must be read again, and a cancellation erases it at the next launch', async () => {
  const { parent, booking, page, stored, setCard } = await withKeptCard('Hana');
  await demo.visit(page, `/bookings/${booking.id}/care-card`);
  await tap(page, 'I have read this');
  await see(page, /^Read /);
  await setCard({ allergyNotes: 'Also kiwi' });
  await see(page, 'Changed since you read it');
  await see(page, 'Also kiwi');

  await page.goto('about:blank');
  await parent.post(`/bookings/${booking.id}/cancel`, {});
  await demo.visit(page, '/');
  await expect.poll(stored).not.toContain(CARD.medicine);
});
