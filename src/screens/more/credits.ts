interface Credit {
  name: string;
  /** The copyright holder and the licence. */
  notice: string;
}

export const CREDITS: Credit[] = [
  { name: 'Literata', notice: '© The Literata Project Authors. SIL Open Font License 1.1' },
  { name: 'Lora', notice: '© The Lora Project Authors. SIL Open Font License 1.1' },
  { name: 'Nunito', notice: '© The Nunito Project Authors. SIL Open Font License 1.1' },
  { name: 'Noto Sans', notice: '© The Noto Project Authors. SIL Open Font License 1.1' },
  {
    name: 'Atkinson Hyperlegible',
    notice: '© Braille Institute of America. SIL Open Font License 1.1',
  },
  { name: 'OpenDyslexic', notice: '© Abbie Gonzalez. SIL Open Font License 1.1' },
  { name: 'Material Design Icons', notice: '© Pictogrammers. Apache License 2.0' },
  { name: 'React Native', notice: '© Meta Platforms, Inc. MIT License' },
  { name: 'Expo', notice: '© 650 Industries, Inc. MIT License' },
  { name: 'SQLite', notice: 'Public domain' },
];
