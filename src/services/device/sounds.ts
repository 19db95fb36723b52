import { Audio } from 'expo-av';

import type { Verdict } from '../activities/verdict';

export interface Speaker {
  /** A chime for right, a soft buzz for wrong. */
  play: (verdict: Verdict) => void;
  release: () => void;
}

type Command = 'replayAsync' | 'stopAsync' | 'unloadAsync';

/** A sound that fails to load or to play is just not heard. */
function loadSound(file: number): (command: Command) => void {
  const loading = Audio.Sound.createAsync(file, undefined, (status) => {
    // Android keeps other apps' audio ducked until a sound that has ended is told to stop.
    if (status.isLoaded && status.didJustFinish) send('stopAsync');
  }).catch(() => null);
  function send(command: Command): void {
    loading.then((loaded) => loaded?.sound[command]()).catch(() => undefined);
  }
  return send;
}

export function openSpeaker(): Speaker {
  const sounds = {
    right: loadSound(require('../../../assets/sounds/chime.wav')),
    wrong: loadSound(require('../../../assets/sounds/buzz.wav')),
  };
  return {
    play: (verdict) => sounds[verdict]('replayAsync'),
    release: () => Object.values(sounds).forEach((send) => send('unloadAsync')),
  };
}
