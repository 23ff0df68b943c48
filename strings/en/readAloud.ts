export const readAloud = {
  title: 'Read-aloud',
  listen: 'Listen',
  listenTo: 'Listen to %{title}',
  play: 'Play',
  pause: 'Pause',
  stop: 'Stop listening',
  previousSentence: 'Previous sentence',
  nextSentence: 'Next sentence',
  backToSpeech: 'Back to the voice',
  listenFromHere: 'Listen from here',
  speed: 'Speed',
  speedValue: '%{speed}×',
  voiceAndSpeed: 'Voice and speed',
  chooseVoice: 'Choose a voice',
  otherLanguages: 'Other languages',
  numberedVoice: 'Voice %{number}',
  playSample: 'Hear %{voice}',
  sleepTimer: {
    title: 'Sleep timer',
    chip: 'Timer',
    chapterChip: 'Chapter',
    off: 'Off',
    minutes: '%{minutes} minutes',
    chapter: 'End of chapter',
  },
  refusal: {
    imageBook: 'Read-aloud unavailable for image books',
    scan: 'This PDF is a scan, so it has no text to read.',
    noText: 'There is no text to read from here on.',
    noEngine:
      "This phone has no offline voice. Add one under Text-to-speech in your phone's settings.",
  },
  extractionProgress: 'Ready for screen off up to page %{number} of %{total}',
  restartApp: 'Restart Deckle',
  problem: {
    noVoice: {
      title: "No voice for this book's language",
      detail: "Add one under Text-to-speech in your phone's settings, or choose another voice.",
    },
    engineFailed: {
      title: 'This voice stopped working',
      detail: "Choose another voice, or download this one again in your phone's settings.",
    },
    engineSilent: {
      title: "The speech engine isn't responding",
      detail: 'Restarting Deckle reconnects it. Your place is saved.',
    },
    textNotExtracted: {
      title: 'Open Deckle to prepare the next page',
      detail: "A PDF's pages are prepared only while Deckle is on screen. Press Play to carry on.",
    },
    sectionFailed: {
      title: "The next part can't be read",
      detail: 'Go past it in the book and listen from there.',
    },
  },
};
