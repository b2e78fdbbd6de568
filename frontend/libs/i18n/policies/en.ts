type Sections = [heading: string, text: string][];

const terms: Sections = [
  [
    'What Dodam is',
    'Dodam sells baby goods, runs a neighborhood community, and introduces parents to caregivers. A caregiver is an independent neighbor, not our employee. Members must be adults.',
  ],
  [
    'Buying',
    'Prices are in won and include VAT. Shipping is ₩3,000, and free from ₩30,000. We hold your items for 15 minutes while you pay. You can cancel until an order ships, and ask for a return within 7 days of delivery, or 3 months for a fault.',
  ],
  [
    'Childcare',
    'You are charged when a caregiver accepts. Cancel more than 24 hours before the start for a full refund, and later for half. If the caregiver or Dodam cancels, the refund is full. A badge says only what we checked; we do not check criminal records.',
  ],
  [
    'Caregivers',
    'We keep 10% of each booking and pay the rest weekly. A reported problem holds that earning until it is settled. Use what you learn about a family only to care for their child.',
  ],
  [
    'Community',
    'Write only what is yours to share, and nothing abusive, unlawful or advertising. Three reports hide a post until we have looked at it. We may remove posts and suspend members who break these terms. Posts are not medical advice.',
  ],
  ['Leaving', 'You can delete your account in Settings once no order, booking or payment is open.'],
];

const privacy: Sections = [
  [
    'What we keep, and why',
    "To sign you in: your phone number or e-mail. For the community and suggestions: your nickname, stage, neighborhood and your children's names and dates. To deliver and to book: addresses, orders, bookings, messages and care logs. To notify you: this phone's push token.",
  ],
  [
    'Health notes',
    'A care card is kept only with your separate consent, and is encrypted. A caregiver sees it, your address and your phone number from accepting a booking until 24 hours after it.',
  ],
  [
    'Caregivers',
    'Your legal name, certificates and payout account are encrypted, and every view by an operator is logged. Your ID file is erased once we have decided.',
  ],
  [
    'What we never get',
    'Your location stays on your phone; only the neighborhood that you pick is sent. Card numbers go to the payment company alone.',
  ],
  [
    'Who else receives data',
    'The carrier gets the delivery address, the payment company the amount and payout account, and the message providers the contact that a code or notification goes to. We sell no data and show no advertising.',
  ],
  [
    'How long',
    "Until you delete your account. After that we keep order and payment records, and a caregiver's checked name, for five years, and a suspended member's contact as a hash.",
  ],
  [
    'Your rights',
    'In the app you can correct or download your data, withdraw consent to marketing, remove a child with their care card, and delete your account.',
  ],
];

const credits: Sections = [
  [
    'Neighborhoods',
    'This data is derived from administrative-dong boundaries released by Statistics Korea SGIS (https://sgis.kostat.go.kr) under KOGL Type 1, modified by vuski/admdongkor (https://github.com/vuski/admdongkor), distributed under CC BY 4.0. Simplified and adjusted for this app, with romanised names and adjacency added.',
  ],
  [
    'Pictures',
    'The chick and the sample products are Fluent Emoji, © Microsoft Corporation, under the MIT License. The icons are Ionicons, © Ionic, under the MIT License.',
  ],
  ['Typeface', 'Pretendard, © Kil Hyung-jin, under the SIL Open Font License 1.1.'],
];

export const en = {
  pages: {
    terms: { title: 'Terms of service', sections: terms },
    privacy: { title: 'Privacy policy', sections: privacy },
    credits: { title: 'Credits', sections: credits },
  },
  version: (version: string) => `Version ${version}`,
  seller: 'Who runs Dodam',
  noSeller: 'This installation has given no business details.',
  business: {
    name: 'Business name',
    representative: 'Representative',
    registrationNumber: 'Business registration',
    mailOrderNumber: 'Mail-order registration',
    address: 'Address',
    phone: 'Phone',
    email: 'E-mail',
    privacyOfficer: 'Privacy officer',
  },
};
