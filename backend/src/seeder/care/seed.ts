import { weekStart } from '@dodam/domain/rules/care/payouts';
import { addDays, DAY, HOUR, koreanInstant, MINUTE, plus } from '@dodam/domain/rules/time';
import sharp from 'sharp';
import type { Actor } from '../../core/access';
import type { Context } from '../../core/context';
import { settleFact } from '../../repository/account/installation';
import { pageBookings } from '../../repository/care/bookings';
import { findCaregiver } from '../../repository/care/caregivers';
import { readEntries } from '../../services/account/inbox';
import { storeUpload } from '../../services/account/uploads';
import { accept } from '../../services/care/acceptance';
import { apply } from '../../services/care/applications';
import { closePayoutWeek, sendDuePayouts } from '../../services/care/payouts';
import { complete, review, start } from '../../services/care/progress';
import { askCaregiver } from '../../services/care/requests';
import { approve } from '../../services/care/vetting';
import { at, sampleMember, type SampleFamily, type SamplePeople } from '../people';
import { sampleApplicant, sampleCaregivers, type SampleCaregiver } from './cast';

const WEEKS = 7;

/** A drawing of a card with a portrait and some lines, to stand in for a document. */
const DOCUMENT = `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="300">
  <rect width="480" height="300" fill="#eef3f8"/><rect x="320" y="50" width="120" height="150" rx="8" fill="#d3dfeb"/>
  <circle cx="380" cy="108" r="28" fill="#93a8bd"/><path d="M332 200a48 52 0 0 1 96 0z" fill="#93a8bd"/>
  <path d="M48 68h150M48 120h220M48 156h180M48 192h200M48 250h384" stroke="#b4c4d4" stroke-width="14" stroke-linecap="round"/></svg>`;

async function sendApplication(
  ctx: Context,
  actor: Actor,
  sample: Pick<SampleCaregiver, 'offer' | 'certified'>,
) {
  const drawing = await sharp(Buffer.from(DOCUMENT)).png().toBuffer();
  await apply(ctx, actor, {
    ...sample.offer,
    phone: '010-0000-0100',
    idDocUrl: (await storeUpload(ctx, actor, 'id_document', drawing)).url,
    certUrls: sample.certified ? [(await storeUpload(ctx, actor, 'certificate', drawing)).url] : [],
    payoutAccount: { bank: '예시은행', number: '000-000-001234', holder: sample.offer.legalName },
  });
}

/** Takes one past booking through the real services, from wherever an interrupted run left it. */
async function replayVisit(
  ctx: Context,
  {
    family,
    caregiver,
    sample,
    monday,
  }: { family: SampleFamily; caregiver: Actor; sample: SampleCaregiver; monday: string },
  [, weekday, hours, , rating, text = '']: SampleCaregiver['visits'][number],
) {
  const startAt = koreanInstant(addDays(monday, weekday - 1), sample.visitsAt);
  const endAt = plus(startAt, hours * HOUR);
  const askedAt = plus(startAt, -2 * DAY);
  const earlier = await pageBookings(ctx.db, { userId: caregiver.id, from: startAt, to: endAt, limit: 1 });
  const { id, status, reviewed } =
    earlier.items[0] ??
    (await askCaregiver(at(ctx, askedAt), family, {
      caregiverId: caregiver.id,
      childIds: family.childIds.slice(0, 1),
      startAt,
      endAt,
      addressId: family.addressId,
      paymentMethod: 'test_approve',
      notes: '',
    }));
  if (status !== 'completed') {
    await accept(at(ctx, plus(askedAt, sample.answerMinutes * MINUTE)), caregiver, id);
    await start(at(ctx, plus(startAt, -2 * MINUTE)), caregiver, id);
    await complete(at(ctx, endAt), caregiver, id);
  }
  if (rating && !reviewed) await review(at(ctx, plus(endAt, HOUR)), family, { bookingId: id, rating, text });
}

/** Caregivers around Mangwon 1-dong, with some weeks of bookings that are all paid out, and one application. */
export async function seedCare(ctx: Context, people: SamplePeople): Promise<void> {
  const thisMonday = await settleFact(ctx.db, 'care samples week', weekStart(ctx.clock.now()));
  const mondayOf = (weeksAgo: number) => addDays(thisMonday, -7 * weeksAgo);
  const member = (
    contact: string,
    { nickname, neighborhoodId }: { nickname: string; neighborhoodId: string },
  ) => sampleMember(ctx, contact, { nickname, neighborhoodId, stage: 'child' });

  const cast = [];
  for (const [index, sample] of sampleCaregivers.entries()) {
    const caregiver =
      index === 0 ? people.caregiver : await member(`caregiver${index + 1}@example.com`, sample);
    if (!(await findCaregiver(ctx.db, caregiver.id))?.idCheckedAt) {
      const then = at(ctx, koreanInstant(mondayOf(WEEKS + 1 + index), '11:00'));
      await sendApplication(then, caregiver, sample);
      await approve(then, caregiver.id, { certificateChecked: sample.certified });
    }
    cast.push({ caregiver, sample });
  }

  for (let weeksAgo = WEEKS; weeksAgo > 0; weeksAgo--) {
    for (const { caregiver, sample } of cast) {
      for (const visit of sample.visits.filter(([week]) => week === weeksAgo)) {
        const family = visit[3] === 'parent' ? people.parent : people.neighbors[visit[3]];
        if (family) await replayVisit(ctx, { family, caregiver, sample, monday: mondayOf(weeksAgo) }, visit);
      }
    }
    const payday = at(ctx, koreanInstant(mondayOf(weeksAgo - 1)));
    await closePayoutWeek(payday);
    await sendDuePayouts(payday);
  }

  const applicant = await member('applicant@example.com', sampleApplicant);
  if (!(await findCaregiver(ctx.db, applicant.id))) await sendApplication(ctx, applicant, sampleApplicant);
  for (const actor of [people.parent, people.caregiver]) await readEntries(ctx, actor);
}
