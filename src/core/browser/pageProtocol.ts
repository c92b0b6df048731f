import type { ActionOutcome, PageAction, ScrollInput } from './actionProtocol';
import type { PolicyCommands, SecretKind } from './policy/policyProtocol';
import type { RequestCommands, RequestMessage } from './requests/requestProtocol';
import type { ProductCommands } from './productProtocol';

/** The part of the page that holds an item. It decides the item's share of the token limit. */
export type PageRegion = 'dialog' | 'alert' | 'form' | 'main' | 'other' | 'navigation';

export interface TextItem {
  kind: 'text';
  region: PageRegion;
  text: string;
  /** 1 to 6 for a heading. */
  headingLevel?: number;
  /** True when the markup calls the text a price. */
  isPrice?: boolean;
}

export interface ControlItem {
  kind: 'control';
  region: PageRegion;
  /** Unique within its document. */
  elementId: number;
  role: string;
  name: string;
  /** Absent for a secret field. */
  value?: string;
  secretKind?: SecretKind;
  options?: string[];
  /** A placeholder that shows how to write the value, such as `DD/MM/YYYY`. */
  valueFormat?: string;
  linkUrl?: string;
  states: string[];
  isField: boolean;
  isCalendarDay?: boolean;
  /** True for an `li` that is itself the control. */
  isListItem?: boolean;
}

/** The position of a visible child frame, whose content is read with its own command. */
export interface FrameItem {
  kind: 'frame';
  region: PageRegion;
  documentId: string;
}

export type PageItem = TextItem | ControlItem | FrameItem;

export interface DocumentContent {
  url: string;
  title: string;
  items: PageItem[];
}

/** `busy` means that the timeout came first; `navigating` that the page asked for a document. */
export type IdleStatus = 'idle' | 'busy' | 'navigating';

/** Every command of the page script. Commands are data; no code is sent to a page. */
export interface PageCommands extends ProductCommands, PolicyCommands, RequestCommands {
  readDocument: { input: null; output: DocumentContent };
  performAction: { input: PageAction; output: ActionOutcome };
  scrollPage: { input: ScrollInput; output: ActionOutcome };
  blurField: { input: null; output: null };
  waitForPageIdle: { input: { timeoutMs: number }; output: IdleStatus };
  /** Returns false when the DOM did not change within `timeoutMs`. */
  waitForChange: { input: { timeoutMs: number }; output: boolean };
}

export type CommandName = keyof PageCommands;
export type CommandInput<Name extends CommandName> = PageCommands[Name]['input'];
export type CommandOutput<Name extends CommandName> = PageCommands[Name]['output'];

export type CommandHandlers<Names extends CommandName = CommandName> = {
  [Name in Names]: (
    input: CommandInput<Name>,
  ) => CommandOutput<Name> | Promise<CommandOutput<Name>>;
};

export interface CommandMessage<Name extends CommandName = CommandName> {
  commandId: number;
  name: Name;
  input: CommandInput<Name>;
}

export type PageMessage =
  | RequestMessage
  | { kind: 'ready' | 'unloaded' }
  | { kind: 'result'; commandId: number; output: unknown }
  | { kind: 'error'; commandId: number; errorMessage: string };
