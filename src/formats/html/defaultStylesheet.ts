/** The typography of the formats that have no styles of their own: TXT, Markdown and FB2. */
export const DEFAULT_CSS = `
p { margin: 0 0 0.75em; }
h1, h2, h3, h4, h5, h6 { margin: 1.4em 0 0.7em; font-family: inherit; font-weight: 600; }
h1 { font-size: 1.5em; }
h2 { font-size: 1.3em; }
h3 { font-size: 1.15em; }
h4, h5, h6 { font-size: 1em; }
ul, ol { padding-left: 1.5em; }
hr { width: 30%; margin: 1.5em auto; border: 0; border-top: 1px solid #80808080; }
blockquote { margin: 1em 0; padding-left: 1em; border-left: 2px solid #80808080; }
code { font-size: 0.85em; }
pre { padding: 0.75em; border: 1px solid #80808060; border-radius: 6px; }
pre code { font-size: 1em; }
table { margin: 1em 0; border-collapse: collapse; font-size: 0.9em; }
th, td { padding: 0.3em 0.6em; border: 1px solid #80808060; }
.centered { text-align: center; }
.stanza { margin: 0 0 1em; }
.stanza p { margin: 0 0 0 1.5em; text-indent: -1.5em; text-align: start; }
.poem { margin: 1em 0 1em 1em; }
.epigraph { margin: 1em 0 1.5em 20%; font-size: 0.9em; font-style: italic; }
.attribution { font-style: normal; text-align: right; }
.illustration { margin: 1em 0; text-align: center; }
`;

export function addDefaultStylesheet(markup: string): string {
  return `<style>${DEFAULT_CSS}</style>${markup}`;
}
