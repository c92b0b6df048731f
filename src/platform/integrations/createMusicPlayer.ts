import { appleMusicModule } from '../../../modules/apple-music/src/AppleMusicModule';
import { mediaControlModule } from '../../../modules/media-control/src/MediaControlModule';
import type { MusicPlayer } from '../../core/music/MusicPlayer';

export function createMusicPlayer(): MusicPlayer {
  const appleMusic = appleMusicModule;
  if (appleMusic) {
    return {
      serviceName: 'Apple Music',
      getPermissionStatus: () => appleMusic.getPermissionStatus(),
      requestPermission: () => appleMusic.requestPermission(),
      searchMusic: (query) => appleMusic.searchMusic(query),
      playMusic: (query, kind) => appleMusic.playMusic(query, kind),
      pauseMusic: () => appleMusic.pauseMusic(),
      resumeMusic: () => appleMusic.resumeMusic(),
    };
  }
  const mediaControl = mediaControlModule;
  if (!mediaControl)
    throw new Error('Neither the AppleMusic nor the MediaControl module is linked');
  // Media intents and media keys need no permission.
  return {
    serviceName: 'Your music app',
    getPermissionStatus: async () => 'granted',
    requestPermission: async () => 'granted',
    searchMusic: null,
    playMusic: (query) => mediaControl.playFromSearch(query).then(() => null),
    pauseMusic: () => mediaControl.setPlaying(false),
    resumeMusic: () => mediaControl.setPlaying(true),
  };
}
