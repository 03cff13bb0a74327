import type {MessageFields} from '../fakes/raw-message.js';
import {buildPdf} from './demo-content.js';

export interface Conversation {
  correspondent: string;
  subject: string;
  /** Oldest first. `{name}` in a text is the user's first name. */
  messages: {
    ageHours: number;
    isSent?: boolean;
    text: string;
    cc?: string;
    attachments?: MessageFields['attachments'];
  }[];
}

export const CONVERSATIONS: Conversation[] = [
  {
    correspondent: 'Priya Raman <priya@raman-lettings.test>',
    subject: 'Lease renewal',
    messages: [
      {
        ageHours: 26,
        isSent: true,
        text: 'Could you send the final version?\n\nThanks,\n{name}',
      },
      {
        ageHours: 0.5,
        text: 'Hi {name},\n\nThe landlord agreed to keep the rent as it is for another year. The final lease is attached.\n\nCan you sign today? I’ll file it as soon as you do.\n\nPriya',
        attachments: [
          {filename: 'Lease renewal.pdf', content: buildPdf('Lease renewal')},
        ],
      },
    ],
  },
  {
    correspondent: 'Marco Silva <marco@silva-family.test>',
    subject: 'Your ladder',
    messages: [
      {
        ageHours: 500,
        isSent: true,
        text: 'I still have it. Shall I bring it round?',
      },
      {ageHours: 497, text: 'Keep it until the kitchen is done. No rush.'},
      {ageHours: 496, isSent: true, text: 'Thanks! I owe you dinner.'},
    ],
  },
  {
    correspondent: 'Marco Silva <marco@silva-family.test>',
    subject: 'Dinner on Thursday?',
    messages: [
      {
        ageHours: 27,
        text: 'We could try the new place by the station. Is 19:30 too late for you?\n\nMarco',
      },
    ],
  },
  {
    correspondent: 'Jo Whitaker <jo@larkfield.test>',
    subject: 'Q1 budget',
    messages: [
      {
        ageHours: 78,
        text: 'Here is the draft. Does the travel line look right to you?',
        cc: 'Lena Fischer <lena@larkfield.test>',
        attachments: [
          {
            filename: 'Q1 budget.csv',
            content: 'Item,Amount\nPrinting,4200\nSoftware,1850\nTravel,900\n',
          },
        ],
      },
      {
        ageHours: 75,
        isSent: true,
        text: 'It needs another $600 for the trade fair. The rest is fine.',
      },
      {ageHours: 29.2, text: 'Approved. Go ahead and book the train.\n\nJo'},
    ],
  },
  {
    correspondent: 'Kenji Mori <kenji@mori-photo.test>',
    subject: 'Ridge walk',
    messages: [
      {
        ageHours: 410,
        text: 'The forecast looks clear in two weeks. Are you in?',
      },
      {
        ageHours: 409,
        isSent: true,
        text: 'Yes! I’ll bring the map and a flask.',
      },
    ],
  },
  {
    correspondent: 'Kenji Mori <kenji@mori-photo.test>',
    subject: 'Photos from the hike',
    messages: [
      {
        ageHours: 52.6,
        text: 'The last one is my favourite: https://mori-photo.test/ridge-walk\n\nまた行きましょう！\nKenji',
      },
    ],
  },
  {
    correspondent: 'Lena Fischer <lena@larkfield.test>',
    subject: 'Catalogue proofs',
    messages: [
      {
        ageHours: 150,
        text: 'The printer needs our corrections by tomorrow.',
        attachments: [
          {filename: 'Proofs.pdf', content: buildPdf('Spring catalogue')},
        ],
      },
      {
        ageHours: 149,
        isSent: true,
        text: 'One typo on page 4. Otherwise it is lovely.',
      },
      {ageHours: 125.3, text: 'Fixed and sent. Thank you, {name}!'},
    ],
  },
  {
    correspondent: 'Dr. Amara Nwosu <reception@mill-street-dental.test>',
    subject: 'Your check-up',
    messages: [
      {
        ageHours: 620,
        text: 'We have a free appointment on Tuesday at 9:15. Would that suit you?',
      },
      {ageHours: 615, isSent: true, text: 'Tuesday is perfect.'},
      {ageHours: 600, text: 'You are booked in. See you then.'},
    ],
  },
];
