import type { Permission } from '../integrations/Permission';

export interface ContactCard {
  name: string;
  phones: string[];
  emails: string[];
  addresses: string[];
}

export interface NewContact {
  name: string;
  phone?: string;
  email?: string;
}

export interface Contacts extends Permission {
  searchContacts(name: string, maxCount: number): Promise<ContactCard[]>;
  createContact(contact: NewContact): Promise<void>;
}
