import { z } from 'zod';
import { formatResultLines } from '../integrations/formatResultLines';
import {
  defineOperation,
  requireWriteConsent,
  type Integration,
} from '../integrations/Integration';
import type { Contacts } from './Contacts';

/** One call cannot read the whole address book. */
const MAX_MATCH_COUNT = 10;

const searchSchema = z.object({ name: z.string().trim().min(1) });
const contactSchema = searchSchema.extend({
  phone: z.string().optional(),
  email: z.email().optional(),
});

export function createContactsIntegration({ contacts }: { contacts: Contacts }): Integration {
  return {
    name: 'contacts',
    toolName: 'use_contacts',
    sharedData: 'the contacts that the assistant looks up',
    operations: {
      search: defineOperation(searchSchema, ({ name }) => ({
        title: `Looked up “${name}” in your contacts`,
        activeTitle: `Looking up “${name}” in your contacts`,
        async execute() {
          const cards = await contacts.searchContacts(name, MAX_MATCH_COUNT);
          const rows = cards.map((card) => [
            card.name,
            ...card.phones,
            ...card.emails,
            ...card.addresses,
          ]);
          return formatResultLines(rows, 'No contact has that name.');
        },
      })),
      create: defineOperation(contactSchema, (contact) => ({
        title: `Added ${contact.name} to your contacts`,
        activeTitle: `Adding ${contact.name} to your contacts`,
        authorization: requireWriteConsent(
          {
            title: 'Add this contact?',
            description: 'It goes in your phone’s contacts.',
            confirmLabel: 'Add',
          },
          { Name: contact.name, Phone: contact.phone, Email: contact.email },
        ),
        execute: () => contacts.createContact(contact).then(() => 'Added.'),
      })),
    },
  };
}
