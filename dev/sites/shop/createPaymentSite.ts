import type { DemoSite } from '../DemoSite';

export const PAYMENT_ORIGIN = 'https://swiftpay.example';

const CARD_FRAME = `<!doctype html><html lang="en"><meta charset="utf-8"><title>Card</title>
  <style>body { margin: 0; font: 13px Inter, system-ui, sans-serif; color: #16211d; }
  input { box-sizing: border-box; width: 100%; height: 40px; margin-top: 3px; padding: 0 10px; border: 1px solid #c3ccc7; border-radius: 8px; font: inherit; }</style>
  <label>Card number<input autocomplete="cc-number" inputmode="numeric" placeholder="Any 16 digits"
    oninput="parent.postMessage({ isCardComplete: this.value.replace(/\\D/g, '').length >= 16 }, '*')"></label></html>`;

/** The shop's payment provider. As with a real one, the card number stays in its frame. */
export function createPaymentSite(): DemoSite {
  return { host: new URL(PAYMENT_ORIGIN).host, handleRequest: () => ({ body: CARD_FRAME }) };
}
