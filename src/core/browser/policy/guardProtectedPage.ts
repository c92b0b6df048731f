import type { ManualControlRequest } from '../../approvals/Authorization';
import type { Protection } from '../../sites/SiteSession';
import { ActionRefusedError } from '../../tools/ActionRefusedError';
import type { PageContent } from '../driver/PageDriver';
import { getSiteDomain } from '../getSiteDomain';
import type { RunBrowser } from '../tools/RunBrowser';
import { detectProtection, hasUnsupportedSignIn, isSignInField } from './pageSigns';

export interface ProtectedDocument {
  documentId: string;
  origin: string;
  protection: Protection;
}

/**
 * Returns the page once the model may receive it:
 *
 * 1. A sign-in form on a protected host goes to the user, once for each site in a run.
 * 2. After the user has operated the page, a protected host's content needs consent.
 */
export async function guardProtectedPage(
  runBrowser: RunBrowser,
  content: PageContent,
): Promise<PageContent> {
  const { context, state, sites } = runBrowser;
  const documents = await listProtectedDocuments(runBrowser, content);
  const signInDocument = documents.find(
    ({ documentId, origin }) =>
      !state.handedOverDomains.has(getSiteDomain(origin)) &&
      content.items.some((item) => item.documentId === documentId && isSignInField(item)),
  );
  if (signInDocument) {
    const { origin, protection } = signInDocument;
    state.handedOverDomains.add(getSiteDomain(origin));
    await context.requestManualControl(describeHandOver(content, 'sign_in', origin, protection));
    return guardProtectedPage(runBrowser, await runBrowser.readPage());
  }

  const isSignedIn = state.hasUserOperatedPage || (await sites.findSite(content.url))?.isSignedIn;
  if (!isSignedIn) return content;
  await context.markPrivateData();
  for (const { origin } of documents) await requireProviderConsent(runBrowser, origin);
  return content;
}

/** Returns the page's main document and visible frames that are on a protected host. */
export async function listProtectedDocuments(
  runBrowser: RunBrowser,
  content: PageContent,
): Promise<ProtectedDocument[]> {
  const { sites } = runBrowser;
  const detectedProtection = detectProtection(content);
  if (detectedProtection && !(await sites.getProtection(content.url))) {
    await sites.updateSite(content.url, { protection: detectedProtection });
  }
  const documentIds = new Set([
    content.documentId,
    ...content.items.map((item) => item.documentId),
  ]);
  const documents: ProtectedDocument[] = [];
  for (const documentId of documentIds) {
    const origin = runBrowser.getSiteOrigin(documentId);
    const protection = await sites.getProtection(origin);
    if (!protection) continue;
    await sites.recordVisit(runBrowser.getDriver().profileId, origin);
    documents.push({ documentId, origin, protection });
  }
  return documents;
}

export function describeHandOver(
  content: PageContent,
  reason: ManualControlRequest['reason'],
  url: string,
  protection: Protection | null,
): ManualControlRequest {
  return {
    reason,
    host: new URL(url).host,
    ...(protection && { protection }),
    ...(reason === 'sign_in' && hasUnsupportedSignIn(content) && { hasUnsupportedSignIn: true }),
  };
}

async function requireProviderConsent({ context }: RunBrowser, origin: string): Promise<void> {
  const { providerId, providerLabel } = context.model;
  const domain = getSiteDomain(origin);
  const consentKey = `protected:${providerId}:${domain}`;
  if ((await context.getConversationFacts()).consentKeys.includes(consentKey)) return;
  const isGranted = await context.requestConsent({
    title: `Let ${providerLabel} read ${domain}?`,
    description: `To carry on, the pages you see there while signed in are sent to ${providerLabel}. Your password never is.`,
    details: [],
    confirmLabel: 'Allow',
  });
  if (!isGranted) {
    throw new ActionRefusedError(
      `The user does not allow you to read ${domain}. Do not ask again.`,
    );
  }
  await context.addConsentKey(consentKey);
}
