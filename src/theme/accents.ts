export const ACCENT_NAMES = ['ink', 'teal', 'moss', 'amber', 'rust', 'berry', 'violet'] as const;

export const ACCENT_SEEDS: Record<(typeof ACCENT_NAMES)[number], string> = {
  ink: '#2f55c8',
  teal: '#006a6a',
  moss: '#3c6a2c',
  amber: '#825500',
  rust: '#a43c1e',
  berry: '#a3305e',
  violet: '#7345b6',
};
