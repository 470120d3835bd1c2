import type { ComponentProps } from 'react';

import type { FeatureRow } from '@/shared/components';

interface PrivacySection {
  title: string;
  items: ComponentProps<typeof FeatureRow>[];
}

export const PRIVACY_SECTIONS: PrivacySection[] = [
  {
    title: 'What stays private',
    items: [
      {
        icon: 'lock-closed-outline',
        title: 'Everything you send',
        description:
          "Our relay passes it on sealed and can't open it. It is deleted there on delivery, or after 30 days.",
      },
      {
        icon: 'key-outline',
        title: 'Shared secret and passcode',
        description: 'Neither ever leaves your phone.',
      },
      {
        icon: 'person-outline',
        title: 'Your name and contacts',
        description: 'No number, no account and no address book. No ads, tracking or analytics.',
      },
    ],
  },
  {
    title: 'What the relay sees',
    items: [
      {
        icon: 'globe-outline',
        title: 'Addresses',
        description:
          "Each phone's internet address and random ID, and which two phones are paired.",
      },
      {
        icon: 'time-outline',
        title: 'Times',
        description: 'When each phone connects, sends, receives or asks to end the pairing.',
      },
      {
        icon: 'resize-outline',
        title: 'Rough sizes',
        description:
          'Messages are padded, which hides their exact length but not a short one from a long one.',
      },
      {
        icon: 'notifications-outline',
        title: 'A push token',
        description:
          'It lets the relay notify your phone through Apple or Google. They see when, and the words “New knock”.',
      },
    ],
  },
  {
    title: "What Sotto can't do",
    items: [
      {
        icon: 'camera-outline',
        tone: 'primary',
        title: 'Prevent screenshots',
        description: 'Anything you send can be captured or photographed on the other phone.',
      },
      {
        icon: 'phone-portrait-outline',
        tone: 'primary',
        title: 'Restore your history',
        description:
          "There is no backup. If you lose this phone or delete the app, this phone's copy is gone.",
      },
      {
        icon: 'keypad',
        tone: 'primary',
        title: 'Reset a passcode',
        description: "If you forget it, this phone's copy is lost too.",
      },
    ],
  },
];
