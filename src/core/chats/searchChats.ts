import { getFullTextIndexName } from '../database/createFullTextIndex';
import type { Database } from '../database/Database';
import { getTableName, querySql } from '../database/querySql';
import { toRecord } from '../database/toRecord';
import type { ChatMatch } from './ChatService';
import { createPreviewText } from './createPreviewText';
import { getMessageText } from './getMessageText';
import type { Message } from './Message';
import { foldText, toSearchText } from './searchText';

const MAX_MESSAGE_COUNT = 1_000;
const MAX_CHAT_COUNT = 50;
/** A shorter prefix matches so many terms that merging them takes too long. */
const MIN_PREFIX_LENGTH = 3;
const EXCERPT_LEAD_LENGTH = 30;

/** Index terms have no quotes, so user text cannot become query syntax. */
function compileMatchQuery(words: string[]): string {
  return words
    .map(toSearchText)
    .filter((terms) => terms !== '')
    .map((terms) => `"${terms}"${terms.length >= MIN_PREFIX_LENGTH ? '*' : ''}`)
    .join(' ');
}

function createExcerpt(message: Message, word: string): string {
  const text = getMessageText(message);
  const leadIndex = foldText(text).indexOf(word) - EXCERPT_LEAD_LENGTH;
  if (leadIndex <= 0) return createPreviewText(text);
  const excerpt = text
    .slice(leadIndex)
    .replace(/^\S{0,20}\s/, '')
    .replace(/\||-{3,}/g, ' ');
  return `…${createPreviewText(excerpt)}`;
}

/** Returns the latest matching message of each chat. */
async function searchMessages(database: Database, words: string[]): Promise<Message[]> {
  const matchQuery = compileMatchQuery(words);
  if (matchQuery === '') return [];
  const table = getTableName(database.messages);
  const index = getFullTextIndexName(table);
  const sql = `SELECT data, max(rowid) AS latestRowId FROM "${table}"
    WHERE rowid IN (SELECT rowid FROM "${index}"(?) ORDER BY rowid DESC LIMIT ${MAX_MESSAGE_COUNT})
    GROUP BY data ->> 'chatId' ORDER BY latestRowId DESC LIMIT ${MAX_CHAT_COUNT}`;
  const rows = await querySql<{ data: string }>(database, sql, [matchQuery]);
  return rows.map(({ data }) => JSON.parse(data) as Message);
}

/** The titles arrive as one JSON value, because each row costs more to transfer than to match. */
async function searchTitles(database: Database, words: string[]): Promise<string[]> {
  const sql = `SELECT json_group_array(json_extract(data, '$.id', '$.title', '$.updatedAt')) AS json
    FROM "${getTableName(database.chats)}"`;
  const [row] = await querySql<{ json: string }>(database, sql, []);
  const chats = JSON.parse(row?.json ?? '[]') as [id: string, title: string, updatedAt: number][];
  return chats
    .filter(([, title]) => {
      const foldedTitle = foldText(title);
      return words.every((word) => foldedTitle.includes(word));
    })
    .sort(([, , firstUpdatedAt], [, , secondUpdatedAt]) => secondUpdatedAt - firstUpdatedAt)
    .slice(0, MAX_CHAT_COUNT)
    .map(([id]) => id);
}

export async function searchChats(database: Database, query: string): Promise<ChatMatch[]> {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const [firstWord] = words;
  if (firstWord === undefined) return [];
  const [titleChatIds, messages] = await Promise.all([
    searchTitles(database, words),
    searchMessages(database, words),
  ]);
  const chatIds = [...new Set([...titleChatIds, ...messages.map(({ chatId }) => chatId)])];
  const documents = await database.chats.findByIds(chatIds).exec();
  return chatIds.flatMap((chatId) => {
    const document = documents.get(chatId);
    if (!document || document.isPendingDeletion) return [];
    const message = messages.find((candidate) => candidate.chatId === chatId);
    return [{ chat: toRecord(document), excerpt: message && createExcerpt(message, firstWord) }];
  });
}
