import { Contact, ContactField, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import type { Contacts } from '../../core/contacts/Contacts';
import { toPermissionStatus } from '../home/toPermissionStatus';

const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
] as const;

export function createContacts(): Contacts {
  return {
    getPermissionStatus: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
    async searchContacts(name, maxCount) {
      const contacts = await Contact.getAllDetails(FIELDS, { name, limit: maxCount });
      return contacts.map(({ fullName, phones, emails, addresses }) => ({
        name: fullName ?? '',
        phones: (phones ?? []).flatMap(({ number }) => number ?? []),
        emails: (emails ?? []).flatMap(({ address }) => address ?? []),
        addresses: (addresses ?? []).map(({ street, city, postcode }) =>
          [street, city, postcode].filter(Boolean).join(', '),
        ),
      }));
    },
    async createContact({ name, phone, email }) {
      const [givenName, ...otherNames] = name.split(/\s+/);
      await Contact.create({
        givenName,
        familyName: otherNames.join(' '),
        phones: phone ? [{ label: 'mobile', number: phone }] : [],
        emails: email ? [{ label: 'home', address: email }] : [],
      });
    },
  };
}
