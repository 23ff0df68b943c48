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
  { name: 'STIX Two Math', notice: '© The STIX Fonts Project Authors. SIL Open Font License 1.1' },
  { name: 'Material Design Icons', notice: '© Pictogrammers. Apache License 2.0' },
  { name: 'React Native', notice: '© Meta Platforms, Inc. MIT License' },
  { name: 'Expo', notice: '© 650 Industries, Inc. MIT License' },
  {
    name: 'UnRAR',
    notice:
      '© Alexander Roshal. UnRAR source code may be used in any software to handle RAR archives without limitations free of charge, but cannot be used to develop RAR (WinRAR) compatible archiver and to re-create RAR compression algorithm, which is proprietary. Distribution of modified UnRAR source code in separate form or as a part of other software is permitted, provided that full text of this paragraph, starting from "UnRAR source code" words, is included in license, or in documentation if license is not available, and in source code comments of resulting package.',
  },
  { name: 'WordNet', notice: '© Princeton University. All rights reserved. WordNet License' },
  {
    name: 'CMU Pronouncing Dictionary',
    notice: '© Carnegie Mellon University. BSD 2-Clause License',
  },
  {
    name: 'Bergamot Translator and its models',
    notice:
      '© The Bergamot project and Mozilla. Mozilla Public License 2.0. Source: github.com/browsermt/bergamot-translator',
  },
  { name: 'llama.cpp and llama.rn', notice: '© The ggml authors and Jhen-Jie Hong. MIT License' },
  {
    name: 'PDF.js',
    notice:
      '© Mozilla Foundation. Apache License 2.0. It includes character maps © Adobe, the Foxit fonts and JBIG2 decoder © The PDFium Authors, and OpenJPEG (BSD licences), and the Liberation fonts (SIL Open Font License 1.1).',
  },
  { name: 'PDFium', notice: '© The PDFium Authors. BSD 3-Clause License' },
  { name: 'Readability', notice: '© Arc90 Inc. and Mozilla. Apache License 2.0' },
  { name: 'SQLite', notice: 'Public domain' },
];
