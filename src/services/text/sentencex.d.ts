declare module 'sentencex' {
  export default function segmentText(language: string, text: string): string[];
}
