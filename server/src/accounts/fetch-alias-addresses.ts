import type {GmailClient} from '../gmail/gmail-client.js';
import type {Account} from './account.entity.js';

export async function fetchAliasAddresses(
  gmail: GmailClient,
  account: Account,
): Promise<string[]> {
  const addresses = await gmail.listSendAsAddresses();
  return addresses.filter(address => address !== account.emailAddress);
}
