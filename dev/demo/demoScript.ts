import type { DisappearingSetting } from '@/services';

import type { ScriptedContent } from './sendContent';

type DemoPerson = 'Theo' | 'Mira';

export type DemoMessage = ScriptedContent & {
  /** Quotes the preceding message. */
  isReply?: true;
  editedText?: string;
  isDeleted?: true;
  /** The recipient's reaction. */
  reaction?: string;
  /** Stars the message on both phones. */
  isStarred?: true;
};

export type DemoStep = { time: `${number}:${number}`; sender: DemoPerson } & (
  DemoMessage | { disappearing: DisappearingSetting }
);

export const DEMO_DAYS: { daysAgo: number; steps: DemoStep[] }[] = [
  {
    daysAgo: 41,
    steps: [
      { time: '21:12', sender: 'Theo', text: 'Is this thing on?' },
      { time: '21:12', sender: 'Mira', text: 'You are sitting right next to me', reaction: '😂' },
      { time: '21:13', sender: 'Theo', text: 'Practising for when I’m not' },
      {
        time: '21:15',
        sender: 'Mira',
        text: 'Seven weeks, one guidebook. Then I’m home and I never pack a bag again.',
        reaction: '❤️',
        isStarred: true,
      },
    ],
  },
  {
    daysAgo: 37,
    steps: [
      { time: '23:04', sender: 'Mira', text: 'Wake up wake up wake up' },
      { time: '23:04', sender: 'Mira', media: 'aurora', isStarred: true },
      { time: '23:07', sender: 'Theo', text: '😮💚' },
      { time: '23:08', sender: 'Mira', text: 'Minus nineteen. I cried and my eyelashes froze.' },
      {
        time: '23:10',
        sender: 'Theo',
        text: 'Look in the left pocket of your bag',
        editedText: 'Look in the inside pocket of your bag',
      },
      { time: '23:16', sender: 'Mira', text: 'You packed me SOCKS', reaction: '🧦' },
    ],
  },
  {
    daysAgo: 33,
    steps: [
      {
        time: '16:20',
        sender: 'Mira',
        media: 'lighthouse',
        caption: '212 steps. The keeper made me tea at the top.',
      },
      { time: '16:48', sender: 'Theo', text: 'Ask if he needs two lodgers', isReply: true },
      { time: '16:55', sender: 'Mira', media: 'panorama' },
      { time: '16:56', sender: 'Mira', text: 'How is my lemon tree? Be honest.' },
      { time: '17:02', sender: 'Theo', text: 'Down to four leaves', isDeleted: true },
      { time: '17:03', sender: 'Theo', text: 'Thriving', reaction: '🤨' },
    ],
  },
  {
    daysAgo: 6,
    steps: [
      {
        time: '07:02',
        sender: 'Mira',
        media: 'balloons',
        caption: 'Worth the 4 am alarm',
        reaction: '❤️',
      },
      {
        time: '08:15',
        sender: 'Theo',
        text: 'Had lunch with your grandmother yesterday. She taught me this:',
      },
      { time: '08:16', sender: 'Theo', text: 'اشتقت إليكِ كثيرًا', reaction: '🥹', isStarred: true },
      { time: '08:19', sender: 'Mira', text: 'وأنا أكثر يا حبيبي!' },
      {
        time: '08:21',
        sender: 'Mira',
        text: 'She told you the goat story, didn’t she. My version is off the record.',
      },
      { time: '08:21', sender: 'Mira', disappearing: 'hour' },
      { time: '12:40', sender: 'Theo', disappearing: 'off' },
      { time: '12:41', sender: 'Theo', text: '🐐' },
    ],
  },
  {
    daysAgo: 1,
    steps: [
      {
        time: '19:26',
        sender: 'Mira',
        media: 'video',
        caption: 'Tomorrow’s guesthouse sent this. Last stop!',
      },
      {
        time: '19:40',
        sender: 'Theo',
        text: 'I’ve been reading up. What if we went back together in June? https://en.wikipedia.org/wiki/Amorgos',
      },
      { time: '19:42', sender: 'Mira', text: 'I did say I’d never pack a bag again' },
      {
        time: '19:42',
        sender: 'Mira',
        text: 'Yes. Obviously yes. I’ll find us a café.',
        reaction: '❤️',
      },
    ],
  },
  {
    daysAgo: 0,
    steps: [
      { time: '18:41', sender: 'Mira', text: 'Landed. The sea is right outside.' },
      {
        time: '18:42',
        sender: 'Mira',
        media: 'sunset',
        caption: 'Our view for June',
        reaction: '😍',
      },
      { time: '18:44', sender: 'Theo', text: 'Keep that balcony for me', isReply: true },
      { time: '18:46', sender: 'Mira', media: 'voice' },
      { time: '18:47', sender: 'Theo', text: 'I played that three times' },
      { time: '18:47', sender: 'Theo', text: 'Tell me everything after dinner' },
    ],
  },
];
