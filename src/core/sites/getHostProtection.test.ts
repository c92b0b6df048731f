import { expect, test } from 'vitest';
import { getHostProtection } from './getHostProtection';

test.each(['irs.gov', 'www.gov.uk', 'impots.gouv.fr', 'cra-arc.gc.ca'])(
  'treats %s as government',
  (host) => {
    expect(getHostProtection(host)).toBe('government');
  },
);

test.each(['secure.chase.com', 'CHASE.COM.', 'lloydsbank.com', 'hometown.bank'])(
  'treats %s as a bank',
  (host) => {
    expect(getHostProtection(host)).toBe('bank');
  },
);

test.each(['purchase.com', 'chase.com.shop.example', 'gov.shop.example', 'lego.de'])(
  'matches on label boundaries, so %s is not protected',
  (host) => {
    expect(getHostProtection(host)).toBeNull();
  },
);
