import type { ModelFailure } from './ModelFailure';

export interface ModelFailureDescription {
  title: string;
  description: string;
  fix: 'edit_key' | 'choose_model' | 'raise_limit' | 'retry';
}

const DESCRIPTIONS: Record<
  ModelFailure['kind'],
  (failure: ModelFailure) => ModelFailureDescription
> = {
  key_rejected: ({ providerLabel }) => ({
    title: 'Key rejected',
    description: `${providerLabel} didn’t accept your key. Check it, or create a new one.`,
    fix: 'edit_key',
  }),
  key_missing: ({ providerLabel }) => ({
    title: 'Key needed',
    description: `Enter your ${providerLabel} key again. Keys are never part of a backup.`,
    fix: 'edit_key',
  }),
  keychain_locked: () => ({
    title: 'Your keys are locked',
    description: 'Unlock your phone, then try again. Your key is still stored.',
    fix: 'retry',
  }),
  no_credit: ({ providerLabel }) => ({
    title: 'No credit left',
    description: `Add credit to your ${providerLabel} account, then try again.`,
    fix: 'retry',
  }),
  daily_quota: ({ providerLabel }) => ({
    title: 'Daily limit reached',
    description: `You’ve used today’s ${providerLabel} allowance for this model. Choose another, or try tomorrow.`,
    fix: 'choose_model',
  }),
  not_permitted: ({ providerLabel, detail }) => ({
    title: 'Not permitted',
    description: detail ?? `${providerLabel} doesn’t allow this request for your account.`,
    fix: 'choose_model',
  }),
  rate_limited: ({ providerLabel, retryAfterMs = 0 }) => ({
    title: 'Rate limited',
    description: `${providerLabel} is getting too many requests from your key. Wait ${retryAfterMs > 60_000 ? `${Math.ceil(retryAfterMs / 60_000)} minutes` : 'a minute'}, then try again.`,
    fix: 'retry',
  }),
  too_large: () => ({
    title: 'Too much for this model',
    description: 'Start a new chat, or choose a model that can read more.',
    fix: 'choose_model',
  }),
  overloaded: ({ providerLabel }) => ({
    title: `${providerLabel} is busy`,
    description: 'The problem is on their side. Try again in a moment.',
    fix: 'retry',
  }),
  model_unavailable: ({ providerLabel, detail }) => ({
    title: 'Model unavailable',
    description: detail?.includes('data policy')
      ? 'Every host of this model collects your data, so the app doesn’t use it. Choose another.'
      : `${providerLabel} doesn’t offer this model to your account. Choose another.`,
    fix: 'choose_model',
  }),
  tools_unsupported: () => ({
    title: 'This model can only chat',
    description: 'It can’t browse or use tools. Choose another, or send again to just chat.',
    fix: 'choose_model',
  }),
  invalid_tool_call: () => ({
    title: 'The model got a step wrong',
    description: 'That step wasn’t carried out. Try again, or choose another model.',
    fix: 'retry',
  }),
  stale_reasoning: ({ providerLabel }) => ({
    title: 'Couldn’t continue this chat',
    description: `${providerLabel} no longer accepts its earlier reasoning. Choose another provider, or start a new chat.`,
    fix: 'choose_model',
  }),
  no_connection: ({ providerLabel }) => ({
    title: 'No connection',
    description: `${providerLabel} can’t be reached. Check your connection, then try again.`,
    fix: 'retry',
  }),
  timeout: ({ providerLabel }) => ({
    title: 'No answer',
    description: `${providerLabel} sent nothing for a minute. Try again.`,
    fix: 'retry',
  }),
  spending_limit: () => ({
    title: 'Monthly limit reached',
    description: 'Paid models are paused until next month, or until you raise your limit.',
    fix: 'raise_limit',
  }),
  on_device_unsupported: () => ({
    title: 'Not available on this phone',
    description: 'The on-device model needs an iPhone with Apple Intelligence. Choose another.',
    fix: 'choose_model',
  }),
  on_device_turned_off: () => ({
    title: 'Apple Intelligence is off',
    description: 'Turn it on in your phone’s Settings, under Apple Intelligence & Siri.',
    fix: 'retry',
  }),
  on_device_downloading: () => ({
    title: 'The model is still downloading',
    description: 'Your phone fetches it on Wi-Fi. Try again in a few minutes.',
    fix: 'retry',
  }),
  on_device_context_full: () => ({
    title: 'Too long for the on-device model',
    description: 'Shorten your message, start a new chat, or choose another model.',
    fix: 'choose_model',
  }),
  on_device_unsupported_language: () => ({
    title: 'Language not supported',
    description: 'The on-device model can’t answer in this language. Choose another model.',
    fix: 'choose_model',
  }),
  on_device_busy: () => ({
    title: 'The on-device model is busy',
    description: 'Keep the app open and try again in a moment.',
    fix: 'retry',
  }),
  unknown: ({ providerLabel, detail }) => ({
    title: `${providerLabel} couldn’t answer`,
    description: detail ?? 'Something unexpected happened. Try again.',
    fix: 'retry',
  }),
};

/** Returns the cause of `failure` and its fix, in the user's words. */
export function describeModelFailure(failure: ModelFailure): ModelFailureDescription {
  return DESCRIPTIONS[failure.kind](failure);
}
