import type { ReactElement } from 'react';
import { Suggestions } from '../chats/Suggestions';
import { useOpenNewChat } from '../chats/useOpenNewChat';
import { AddProviderBanner } from '../providers/AddProviderBanner';
import { useProviders } from '../providers/useProviders';

/** The content between Home's greeting and its composer. */
export function HomeBody(): ReactElement {
  const providers = useProviders();
  const openNewChat = useOpenNewChat();
  return (
    <>
      {providers?.length === 0 && <AddProviderBanner />}
      <Suggestions title="Try asking" onSelect={openNewChat} />
    </>
  );
}
