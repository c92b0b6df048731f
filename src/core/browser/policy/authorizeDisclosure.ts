import type { Authorization } from '../../approvals/Authorization';
import { parseSiteDomain } from '../../sites/parseSiteDomain';
import type { ToolContext } from '../../tools/Tool';
import { getSiteDomain } from '../getSiteDomain';
import { listWrittenHosts } from './checkUrl';

/** Once a chat holds private data, text that the model wrote reaches an unnamed site by consent. */
export async function authorizeDisclosure(
  context: ToolContext,
  url: string,
  content: { label: 'Address' | 'Search' | 'Text'; value: string },
): Promise<Authorization> {
  const { hasPrivateData, userTexts, consentKeys } = await context.getConversationFacts();
  const domain = getSiteDomain(url);
  const consentKey = `site:${domain}`;
  const isNamed = (): boolean =>
    listWrittenHosts(userTexts).some((host) => (parseSiteDomain(host) ?? host) === domain);
  if (!hasPrivateData || consentKeys.includes(consentKey) || isNamed())
    return { decision: 'allow' };
  return {
    decision: 'require_consent',
    consent: {
      title: content.label === 'Search' ? 'Search the web for this?' : `Send this to ${domain}?`,
      description: `This chat holds private information, and you didn’t name ${domain}. Allowing covers the rest of this chat.`,
      details: [{ ...content, isModelWritten: true }],
      confirmLabel: 'Allow',
    },
    onGranted: () => context.addConsentKey(consentKey),
  };
}
