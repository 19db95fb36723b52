import { Audio } from 'expo-av';

export type Cue = 'chime' | 'buzz';

export interface Speaker {
  play: (cue: Cue) => void;
  release: () => void;
}

/** Loads both sounds. A sound that fails to load or to play is just not heard. */
export function openSpeaker(): Speaker {
  const load = (file: number): Promise<Audio.Sound | null> =>
    Audio.Sound.createAsync(file).then(
      ({ sound }) => sound,
      () => null
    );
  const sounds = {
    chime: load(require('../../../assets/sounds/chime.wav')),
    buzz: load(require('../../../assets/sounds/buzz.wav')),
  };
  const send = (cue: Cue, command: 'replayAsync' | 'unloadAsync'): void => {
    sounds[cue].then((sound) => sound?.[command]()).catch(() => undefined);
  };
  return {
    play: (cue) => send(cue, 'replayAsync'),
    release: () => {
      send('chime', 'unloadAsync');
      send('buzz', 'unloadAsync');
    },
  };
}
