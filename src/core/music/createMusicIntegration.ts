import { z } from 'zod';
import type { AuditLog } from '../audit/AuditLog';
import { formatResultLines } from '../integrations/formatResultLines';
import { defineOperation, type Integration } from '../integrations/Integration';
import type { MusicPlayer } from './MusicPlayer';

const searchSchema = z.object({ query: z.string().max(200) });
const playSchema = searchSchema.extend({
  kind: z.enum(['song', 'album', 'playlist']).default('song'),
});

export function createMusicIntegration(dependencies: {
  music: MusicPlayer;
  auditLog: AuditLog;
}): Integration {
  const { music, auditLog } = dependencies;
  const { searchMusic } = music;

  async function recordQuery(): Promise<void> {
    await auditLog.recordEvent({
      recipientKind: 'service',
      recipient: music.serviceName,
      purpose: 'Find music',
      dataKinds: ['Search words'],
    });
  }

  const search =
    searchMusic &&
    defineOperation(searchSchema, ({ query }) => ({
      title: `Searched music for “${query}”`,
      activeTitle: `Searching music for “${query}”`,
      async execute() {
        await recordQuery();
        const rows = (await searchMusic(query)).map(({ kind, title, artist }) => [
          kind,
          title,
          artist,
        ]);
        return formatResultLines(rows, 'No music found.');
      },
    }));

  return {
    name: 'music',
    toolName: 'use_music',
    sharedData: 'the music that the assistant finds and plays',
    operations: {
      ...(search && { search }),
      play: defineOperation(playSchema, ({ query, kind }) => ({
        title: `Played “${query}”`,
        activeTitle: `Playing “${query}”`,
        async execute() {
          await recordQuery();
          const item = await music.playMusic(query, kind);
          return item
            ? `Playing ${item.title} | ${item.artist}`
            : 'Sent to the music app, which chooses what to play.';
        },
      })),
      pause: defineOperation(z.object({}), () => ({
        title: 'Paused the music',
        activeTitle: 'Pausing the music',
        execute: () => music.pauseMusic().then(() => 'Paused.'),
      })),
      resume: defineOperation(z.object({}), () => ({
        title: 'Resumed the music',
        activeTitle: 'Resuming the music',
        execute: () => music.resumeMusic().then(() => 'Resumed.'),
      })),
    },
  };
}
