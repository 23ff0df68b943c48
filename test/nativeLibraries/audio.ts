function createPlayer() {
  return { play: jest.fn(), pause: jest.fn(), addListener: jest.fn() };
}

export const audio = {
  createAudioPlayer: jest.fn(createPlayer),
  createAudioPlaylist: jest.fn(createPlayer),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
};

export const mediaControl = {
  Command: {
    PLAY: 'play',
    PAUSE: 'pause',
    STOP: 'stop',
    NEXT_TRACK: 'nextTrack',
    PREVIOUS_TRACK: 'previousTrack',
  },
  MediaControl: { addListener: jest.fn(), enableMediaControls: jest.fn() },
};

export const speech = {
  VoiceQuality: { Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
};
