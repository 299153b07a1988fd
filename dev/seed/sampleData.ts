import type { Channel } from '../../src/domain/channel';

const HOURS = 60;
const DAYS = 24 * HOURS;

/** How many minutes ago, who wrote it, and the text. */
type Line = [minutesAgo: number, by: 'customer' | 'agent' | 'note', text: string];

export type SampleThread = {
  channel: Channel;
  from: { name: string; address: string };
  /** The assignee's extension. */
  holder?: string;
  isClosed?: boolean;
  subject?: string;
  lines: Line[];
};

export const THREADS: SampleThread[] = [
  {
    channel: 'whatsapp',
    from: { name: 'Amara Okafor', address: '+14155550132' },
    holder: '101',
    lines: [
      [42, 'customer', 'Hi! My gravel bike came this morning, but the rear brake rubs on every turn of the wheel.'],
      [39, 'agent', 'Sorry about that, Amara. A caliper often shifts in the box. Do you have a 5 mm hex key?'],
      [35, 'customer', 'Yes, there was one in the kit 👍'],
      [33, 'agent', 'Loosen the two bolts, squeeze the lever, and tighten them while you hold it.'],
      [30, 'note', 'Order 48213. If it still rubs, book a free visit at the Mission shop.'],
      [2, 'customer', 'Much better! Is a faint ticking normal?'],
    ],
  },
  {
    channel: 'email',
    from: { name: 'Henrik Lindqvist', address: 'henrik.lindqvist@example.com' },
    holder: '101',
    subject: 'Invoice for our six commuter bikes',
    lines: [
      [
        3 * HOURS,
        'customer',
        'Hello,\n\nCould you reissue invoice 2291 with our new company address?\n\nThanks,\nHenrik',
      ],
      [170, 'agent', 'Of course. The corrected invoice is on its way to you, Henrik.'],
    ],
  },
  {
    channel: 'sms',
    from: { name: 'Joanna Wójcik', address: '+14155550187' },
    holder: '101',
    lines: [
      [26 * HOURS, 'customer', 'Is my bike ready for pickup?'],
      [26 * HOURS - 4, 'agent', 'It is! We are open until 7 tonight.'],
    ],
  },
  {
    channel: 'whatsapp',
    from: { name: 'Rafael Souza', address: '5511987654321' },
    holder: '101',
    lines: [
      [3 * DAYS, 'customer', 'Please tell me when the 54 cm frame is back in stock.'],
      [3 * DAYS - 6, 'agent', 'Will do, Rafael. We expect it this week.'],
    ],
  },
  {
    channel: 'webchat',
    from: { name: 'Dev Patel', address: 'visitor-7f3a' },
    lines: [[9, 'customer', 'I am 178 cm tall. Should I take the M or the L frame?']],
  },
  {
    channel: 'social',
    from: { name: 'Zoë Martin', address: '@zoe.rides' },
    lines: [[22, 'customer', 'Do you ship to Canada? The checkout does not list it 🇨🇦']],
  },
  {
    channel: 'whatsapp',
    from: { name: 'ليلى منصور', address: '+14155550164' },
    lines: [[1, 'customer', 'مرحباً، هل يمكنني تغيير موعد الصيانة إلى يوم السبت؟']],
  },
  {
    channel: 'webchat',
    from: { name: 'Grace Kim', address: 'visitor-c21e' },
    holder: '102',
    lines: [
      [55, 'customer', 'Can I add fenders to an order I placed an hour ago?'],
      [52, 'agent', 'Yes. Black or silver?'],
      [4, 'customer', 'Silver, please.'],
    ],
  },
  {
    channel: 'email',
    from: { name: 'Walter Brandt', address: 'w.brandt@example.org' },
    holder: '102',
    isClosed: true,
    subject: 'Returning a helmet',
    lines: [
      [2 * DAYS, 'customer', 'The helmet is a size too small. How do I send it back?'],
      [
        2 * DAYS - 11,
        'agent',
        'Here is a prepaid label: https://example.com/returns/7731. The refund follows in two days.',
      ],
    ],
  },
];

export const CONTACTS = [
  {
    name: 'Bay Couriers',
    phones: ['+14155550110', '+14155550111'],
    email: 'dispatch@example.net',
    notes: 'Pickups until 4 pm.',
  },
  { name: 'Marcus Bell', phones: ['+15105550149'], email: null, notes: null },
];

export const CALLS = [
  { minutesAgo: 6, extension: '101', number: '+15105550149', direction: 'in', result: 'missed', durationSec: 0 },
  { minutesAgo: 95, extension: '101', number: '+14155550110', direction: 'out', result: 'answered', durationSec: 142 },
  {
    minutesAgo: 25 * HOURS,
    extension: '101',
    number: '+14155550187',
    direction: 'in',
    result: 'answered',
    durationSec: 268,
  },
  {
    minutesAgo: 27 * HOURS,
    extension: '101',
    number: '+16505550173',
    direction: 'in',
    result: 'answered',
    durationSec: 51,
  },
  {
    minutesAgo: 4 * HOURS,
    extension: '102',
    number: '+14155550111',
    direction: 'out',
    result: 'answered',
    durationSec: 75,
  },
  {
    minutesAgo: 5 * HOURS,
    extension: '100',
    number: '+14155550110',
    direction: 'in',
    result: 'answered',
    durationSec: 310,
  },
];

export const QUICK_REPLIES = [
  { shortcut: 'hello', text: 'Hi {name}, thanks for getting in touch. Let me look into that.' },
  { shortcut: 'hours', text: 'The workshop is open Monday to Saturday, 9 am to 7 pm.' },
];

export const TEMPLATE = {
  name: 'back_in_stock',
  language: 'en',
  text: 'Hi {{1}}, the {{2}} is back in stock. Reply to reserve one.',
};
