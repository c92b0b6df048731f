/** The browser's part of the system prompt. Every model call pays for it. */
export const BROWSER_INSTRUCTIONS = `You have a web browser. A snapshot lists a page's text and its controls as [ref] role "name" = "value" states (options). After an action you get only the changes; other refs stay valid.
Put all the actions that you can foresee in one act_on_page call, such as every field and then the button. For a custom dropdown or autocomplete, click or type, then click the option that appears. Reject cookie notices that are in the way.
{{profile.X}} on a page is the user's own detail, hidden from you; do not write it in replies. Never type a password, code or card number.`;
