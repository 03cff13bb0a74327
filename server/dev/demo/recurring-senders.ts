import type {CategoryLabelId, Reaction} from './demo-email.js';

export interface RecurringSender {
  name: string;
  address: string;
  /** A group address that the mail is sent to, instead of the user's own. */
  listAddress?: string;
  labelId: CategoryLabelId;
  reaction: Reaction;
  newestAgeMinutes: number;
  intervalDays: number;
  /** Makes the mail an HTML newsletter. */
  brandColor?: string;
  /** Bodies by subject, newest first. They repeat when the period needs more. */
  emails: Record<string, string>;
}

export const RECURRING_SENDERS: RecurringSender[] = [
  {
    name: 'Harbor Bank',
    address: 'alerts@harbor-bank.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'readAndArchive',
    newestAgeMinutes: 4,
    intervalDays: 6,
    emails: {
      'Confirm a $640 card payment':
        'Was this you at Alder Cycles?\n\nOur fraud checks paused a payment of $640.00 on your card ending 4417. Confirm or block it in the Harbor app.',
      'New device signed in':
        'A phone signed in to your account. If this was you, there is nothing to do.',
      'Your salary has arrived':
        'A payment from Larkfield Studio reached your checking account.',
      'Your new card is on its way':
        'It should reach you within five working days.',
      'A direct debit was cancelled':
        'Riverside Gym will no longer collect payments from your account.',
    },
  },
  {
    name: 'Oakfield School',
    address: 'office@oakfield-school.test',
    listAddress: 'parents@oakfield-school.test',
    labelId: 'CATEGORY_PERSONAL',
    reaction: 'read',
    newestAgeMinutes: 54,
    intervalDays: 8,
    emails: {
      'Early pickup today':
        'The building closes at 13:00.\n\nA heating fault cannot be repaired while the children are here. Please collect them from the main gate.\n\nOakfield School office',
      'Museum trip: consent form':
        'Please return the form by Friday. Children need a packed lunch and a raincoat.',
      'Parents’ evening slots are open':
        'Each meeting lasts ten minutes. Book yours with the class teacher.',
      'Lost property': 'Eleven coats and a trombone are waiting in the hall.',
    },
  },
  {
    name: 'Oakfield Canteen',
    address: 'canteen@oakfield-school.test',
    listAddress: 'parents@oakfield-school.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'archiveUnread',
    newestAgeMinutes: 50 * 60,
    intervalDays: 4,
    emails: {
      'The next lunch menu':
        'Lentil pie, fish cakes and a build-your-own wrap.',
      'Top up your lunch card': 'Payments made by 8:00 count for the same day.',
    },
  },
  {
    name: 'Northline Air',
    address: 'account@northline-air.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'readAndArchive',
    newestAgeMinutes: 95,
    intervalDays: 11,
    emails: {
      'Your sign-in code is 481 902':
        'It expires in ten minutes. We will never ask you for it.',
      'Your sign-in code is 730 115':
        'It expires in ten minutes. We will never ask you for it.',
      'Reset your password':
        'Follow the link within an hour to choose a new password.',
    },
  },
  {
    name: 'Dana Okafor',
    address: 'dana@okafor-architects.test',
    listAddress: 'kitchen-project@okafor-architects.test',
    labelId: 'CATEGORY_PERSONAL',
    reaction: 'openAtOnce',
    newestAgeMinutes: 2 * 24 * 60 + 4,
    intervalDays: 3,
    emails: {
      'Site visit moved to 8:30':
        'The electrician can only come early. Could someone let us in?',
      'Worktop: oak or stone?':
        'The supplier needs an answer today to keep our delivery slot.',
      'Permit approved': 'Good news. We can take the wall out next week.',
      'Water is off this afternoon': 'The plumber expects it back on by four.',
      'Revised drawings':
        'I moved the door as we discussed, which frees a whole cupboard.',
      'Tile samples': 'I left five by the window. Look at them in daylight.',
      'Three quotes for the windows': 'The middle one has the best guarantee.',
      'Notes from our meeting':
        'We agreed on the layout and left the lighting open.',
      'Survey results': 'No surprises behind the plaster.',
      'First sketches': 'Two options, one bolder than the other.',
    },
  },
  {
    name: 'Team Board',
    address: 'updates@board.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'readAndArchive',
    newestAgeMinutes: 310,
    intervalDays: 1,
    emails: {
      'Jo commented on “Pricing page”': '“Can we try the shorter headline?”',
      '4 cards moved to Done': 'See what changed in Launch.',
      '2 cards are due this week':
        'Onboarding copy and the press kit are due on Friday.',
      'Lena added you to “Spring catalogue”': 'The board has 14 open cards.',
      'Your daily summary': 'Six updates across three boards.',
    },
  },
  {
    name: 'The Morning Ledger',
    address: 'briefing@morning-ledger.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'archiveUnread',
    newestAgeMinutes: 220,
    intervalDays: 1,
    brandColor: '#1d3557',
    emails: {
      'The night train is back':
        'Sleeper routes are selling out months ahead.\n\nAlso today: what the new rent rules mean, and a town that gave up traffic lights.',
      'Why coffee costs more':
        'Two poor harvests have reached your cup.\n\nAlso today: the return of the public bath.',
      'A quieter way to build':
        'Timber towers go up in half the time.\n\nAlso today: five novels for long evenings.',
      'Who owns the river?':
        'A court case could open miles of bank to walkers.\n\nAlso today: the four-day week, two years on.',
      'The repair shop boom':
        'More people are mending what they own.\n\nAlso today: a short history of the postcode.',
    },
  },
  {
    name: 'Parcel Post',
    address: 'tracking@parcel-post.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'readAndArchive',
    newestAgeMinutes: 21,
    intervalDays: 3,
    emails: {
      'Your order has shipped':
        'It arrives in two days. Tracking number PP 2048 7731.',
      Delivered: 'We left your parcel with your neighbour at number 12.',
      'Out for delivery': 'Expect us between 11:00 and 13:00.',
    },
  },
  {
    name: 'City Library',
    address: 'notices@city-library.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'read',
    newestAgeMinutes: 25 * 60,
    intervalDays: 6,
    emails: {
      'Your hold is ready':
        'Collect “The Salt Road” from the front desk within a week.',
      'Two books are due soon':
        'You can renew them online unless someone is waiting.',
      'Author evening in the reading room':
        'Entry is free, and seats are limited.',
    },
  },
  {
    name: 'Green Energy',
    address: 'billing@green-energy.test',
    labelId: 'CATEGORY_UPDATES',
    reaction: 'read',
    newestAgeMinutes: 70,
    intervalDays: 15,
    brandColor: '#1b7a43',
    emails: {
      'Your monthly statement':
        'Nothing to pay this month.\n\nYou used 212 kWh, 9% less than a year ago, and your account is $18.40 in credit.',
      'Time for a meter reading':
        'It takes a minute and keeps your bill accurate.',
    },
  },
  {
    name: 'Running Club',
    address: 'captain@running-club.test',
    listAddress: 'members@running-club.test',
    labelId: 'CATEGORY_FORUMS',
    reaction: 'read',
    newestAgeMinutes: 159,
    intervalDays: 4,
    emails: {
      'Saturday route':
        'Meet at the boathouse at 8. Ten flat kilometres, then coffee.',
      'Relay team: one spot left':
        'We need a runner for the third leg. Any pace is welcome.',
      'Race results': 'Nine personal bests. Well done, everyone!',
      'New club vests': 'Tell us your size by the end of the month.',
    },
  },
  {
    name: 'Fern & Field',
    address: 'hello@fern-and-field.test',
    labelId: 'CATEGORY_PROMOTIONS',
    reaction: 'read',
    newestAgeMinutes: 130,
    intervalDays: 2,
    brandColor: '#3d5a40',
    emails: {
      'Six plants that like a dark corner':
        'No sunny window? These do well without one.\n\nAll six are 20% off until Sunday.',
      'New stoneware pots': 'Thrown by hand, in four quiet colours.',
      'Are you watering too much?':
        'Most houseplants need far less than you think.',
      'Free delivery this weekend': 'On every order over $30.',
      'The seed list is here': 'Forty varieties for a balcony or a windowsill.',
    },
  },
  {
    name: 'Alder Cycles',
    address: 'shop@alder-cycles.test',
    labelId: 'CATEGORY_PROMOTIONS',
    reaction: 'ignore',
    newestAgeMinutes: 600,
    intervalDays: 3,
    brandColor: '#b4451f',
    emails: {
      'A full service for $49': 'Brakes, gears and chain, ready the same day.',
      'Lights that last all week':
        'We tested nine. These three are worth having.',
      'Try a cargo bike for a weekend':
        'Book a free test ride at any of our shops.',
    },
  },
  {
    name: 'Slow Kitchen',
    address: 'letters@slow-kitchen.test',
    labelId: 'CATEGORY_PROMOTIONS',
    reaction: 'read',
    newestAgeMinutes: 30 * 60,
    intervalDays: 7,
    brandColor: '#7a3b69',
    emails: {
      'One pot of beans, three dinners':
        'Cook once on Sunday and eat well until Wednesday.\n\nStart with a pound of dried beans, an onion and more olive oil than seems wise.',
      'Bread for people with jobs':
        'Ten minutes of work, and the fridge does the rest.',
      'In defence of cabbage': 'Roast it hard and finish it with lemon.',
      'The only cake I make': 'One bowl, no mixer, any fruit.',
    },
  },
  {
    name: 'Circle',
    address: 'notifications@circle.test',
    labelId: 'CATEGORY_SOCIAL',
    reaction: 'readAndArchive',
    newestAgeMinutes: 420,
    intervalDays: 2,
    emails: {
      'Inés and 3 others liked your photo': 'See what they said.',
      'You have 2 new invitations':
        'Tomás Ruiz and Hannah Berg want to connect.',
      'Kenji shared an album': '“Ridge walk” has 24 photos.',
      'Popular in your neighbourhood': 'A new bakery opens on Mill Street.',
    },
  },
];
