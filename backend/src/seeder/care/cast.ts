import type { Slot } from '@dodam/domain/rules/care/availability';
import { MANGWON_1 } from '../starter';

const on = (weekdays: number[], start: string, end: string): Slot[] =>
  weekdays.map((weekday) => ({ weekday, start, end }));
const WEEKDAYS = [1, 2, 3, 4, 5];
const EVERY_DAY = [0, ...WEEKDAYS, 6];

/** A family is `parent`, or a place in the list of sample neighbors. */
type Visit = [
  weeksAgo: number,
  weekday: number,
  hours: number,
  family: number | 'parent',
  rating?: number,
  review?: string,
];

export interface SampleCaregiver {
  nickname: string;
  neighborhoodId: string;
  offer: {
    legalName: string;
    bio: string;
    hourlyRate: number;
    slots: Slot[];
    minAgeMonths?: number;
    maxChildren?: number;
  };
  certified?: boolean;
  answerMinutes: number;
  /** When each visit starts. No two caregivers' visits to one family may overlap. */
  visitsAt: string;
  visits: Visit[];
}

/** The first is the sample account that the sign-in screen offers. */
export const sampleCaregivers: SampleCaregiver[] = [
  {
    nickname: '햇살',
    neighborhoodId: '1144066000',
    offer: {
      legalName: '김햇살',
      bio: '어린이집에서 8년 일했고 두 아이를 키웠어요. 그림책을 챙겨 가고, 집에서 하던 일과를 그대로 지켜요.',
      hourlyRate: 15_000,
      slots: on(EVERY_DAY, '07:00', '23:00'),
    },
    certified: true,
    answerMinutes: 12,
    visitsAt: '17:00',
    visits: [
      [7, 2, 4, 0, 5, '낯가림이 심한데 30분 만에 무릎에 앉아 책을 보더라고요.'],
      [6, 2, 3, 2, 5, '저녁 먹이고 목욕까지 시켜 주셨어요.'],
      [6, 4, 4, 'parent', 5, '달걀 알레르기를 먼저 다시 확인해 주셔서 안심했어요.'],
      [5, 3, 3, 4, 4, '조금 늦으셨지만 미리 연락 주셨고 아이는 잘 놀았어요.'],
      [4, 1, 5, 0],
      [4, 5, 4, 7, 5, '급하게 부탁드렸는데 바로 답을 주셨어요.'],
      [3, 2, 4, 3, 5, '아이가 선생님 언제 또 오시냐고 물어요.'],
      [3, 4, 3.5, 5],
      [2, 2, 4, 2, 5, '두 번째인데 이번에도 꼼꼼하셨어요.'],
      [2, 5, 4, 4],
      [1, 2, 2, 0],
      [1, 5, 3, 'parent', 5, '여덟 시에 잠들었고, 단계마다 기록을 남겨 주셨어요.'],
    ],
  },
  {
    nickname: '주니맘',
    neighborhoodId: MANGWON_1,
    offer: {
      legalName: '이주은',
      bio: '초등학생 주니를 키우는 망원동 10년 차 주민이에요. 하원 후 놀이터와 저녁 식사를 맡겨 주세요.',
      hourlyRate: 13_000,
      slots: on([...WEEKDAYS, 6], '09:00', '22:00'),
      maxChildren: 2,
    },
    answerMinutes: 25,
    visitsAt: '10:00',
    visits: [
      [6, 1, 3, 0, 5, '동네를 잘 아셔서 산책 코스까지 챙겨 주셨어요.'],
      [6, 3, 2, 1],
      [5, 1, 3, 2, 5, '병원 다녀오는 동안 마음 놓고 맡겼어요.'],
      [5, 4, 2, 3, 4, '밥을 잘 안 먹는 아이인데 반 그릇이나 먹었대요.'],
      [4, 2, 3, 6],
      [3, 1, 2, 0],
      [3, 3, 3, 1, 5, '덕분에 몇 달 만에 낮잠을 잤어요.'],
      [2, 1, 2, 2],
      [2, 4, 3, 3],
      [1, 3, 3, 6, 5, '이웃이라 더 편해요. 또 부탁드릴게요.'],
    ],
  },
  {
    nickname: '미소',
    neighborhoodId: '1144074000',
    offer: {
      legalName: '박미소',
      bio: '유아교육과를 졸업하고 보육교사 자격을 땄어요. 몸으로 노는 놀이와 종이접기를 좋아해요.',
      hourlyRate: 12_000,
      slots: [...on(WEEKDAYS, '16:00', '22:00'), ...on([0, 6], '09:00', '20:00')],
      minAgeMonths: 12,
    },
    certified: true,
    answerMinutes: 8,
    visitsAt: '17:00',
    visits: [],
  },
  {
    nickname: '은행나무',
    neighborhoodId: '1144070000',
    offer: {
      legalName: '최은숙',
      bio: '산후관리사로 12년 동안 신생아를 돌봤어요. 수유 간격과 낮잠 시간을 빠짐없이 적어 드려요.',
      hourlyRate: 18_000,
      slots: on(WEEKDAYS, '08:00', '17:00'),
      maxChildren: 1,
    },
    certified: true,
    answerMinutes: 40,
    visitsAt: '13:30',
    visits: [
      [4, 3, 3, 1, 5, '트림 시키는 법까지 알려 주고 가셨어요.'],
      [2, 3, 3, 5, 5, '아기를 안는 손길부터 달라요.'],
      [1, 4, 2, 1],
    ],
  },
  {
    nickname: '토닥이모',
    neighborhoodId: '1144068000',
    offer: {
      legalName: '정다정',
      bio: '조카 셋을 돌보며 자랐다는 소리를 들어요. 늦은 저녁과 주말 밤에 시간이 돼요.',
      hourlyRate: 14_000,
      slots: [...on(EVERY_DAY, '18:00', '24:00'), ...on([0, 6], '00:00', '02:00')],
    },
    answerMinutes: 18,
    visitsAt: '19:00',
    visits: [
      [3, 6, 4, 2, 4, '오랜만에 둘이서 영화를 봤어요.'],
      [1, 6, 3, 3, 5, '자다 깬 아이를 금방 다시 재워 주셨어요.'],
    ],
  },
];

export const sampleApplicant = {
  nickname: '구름쌤',
  neighborhoodId: '1144072000',
  offer: {
    legalName: '한구름',
    bio: '유치원 방과 후 교실에서 3년 일했어요. 노래와 율동으로 놀아 주는 걸 좋아해요.',
    hourlyRate: 14_000,
    slots: on(WEEKDAYS, '13:00', '21:00'),
  },
  certified: true,
};
