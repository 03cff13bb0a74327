import type {MessageRecord} from '../judge/user-record.js';
import type {SeededRandom} from '../seeded-random.js';
import type {SimulatedUser} from '../simulated-user.js';

export interface UserContext {
  user: SimulatedUser;
  random: SeededRandom;
}

export interface MessageContext extends UserContext {
  message: MessageRecord;
}

/** An action does nothing when the state of the message does not offer it. */
export type WeightedAction = [
  weight: number,
  action: (context: MessageContext) => void | Promise<void>,
];
